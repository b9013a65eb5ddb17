import { MoreScreen } from './MoreScreen';

export const settingsScreens = { Account: { screen: MoreScreen, linking: 'app/account' } };
