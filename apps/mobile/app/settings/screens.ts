import { NotificationSettingsScreen } from '../notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../notifications/NotificationsScreen';
import { SHEET } from '../screen-options';
import { AddContactScreen } from './AddContactScreen';
import { ChangePinScreen } from './ChangePinScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { MoreScreen } from './MoreScreen';

export const settingsScreens = {
  Account: { screen: MoreScreen, linking: 'app/account' },
  AddContact: { screen: AddContactScreen, linking: 'app/add-contact', options: SHEET },
  ChangePin: { screen: ChangePinScreen, linking: 'app/change-pin', options: SHEET },
  DeleteAccount: { screen: DeleteAccountScreen, linking: 'app/delete-account', options: SHEET },
  Notifications: { screen: NotificationsScreen, linking: 'app/notifications' },
  NotificationSettings: { screen: NotificationSettingsScreen, linking: 'app/notification-settings' },
};
