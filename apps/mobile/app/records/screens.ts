import type { StaticScreenProps } from '@react-navigation/native';
import { needs, SHEET } from '../screen-options';

const Unbuilt = (): null => null;
const UnbuiltDay: (props: StaticScreenProps<{ date: string }>) => null = Unbuilt;

export const recordScreens = {
  Record: { screen: UnbuiltDay, linking: 'app/day/:date', options: SHEET, layout: needs('readFigures') },
  Review: { screen: Unbuilt, linking: 'app/review', layout: needs('reviewDays') },
  Unsent: { screen: Unbuilt, linking: 'app/unsent' },
};
