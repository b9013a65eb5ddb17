import { needs, SHEET } from '../screen-options';
import { HistoryScreen } from './HistoryScreen';
import { RecordScreen } from './RecordScreen';
import { ReviewScreen } from './ReviewScreen';
import { UnsentScreen } from './UnsentScreen';

export const recordScreens = {
  Record: { screen: RecordScreen, linking: 'app/day/:date', options: SHEET, layout: needs('readFigures') },
  History: { screen: HistoryScreen, linking: 'app/day/:date/history', layout: needs('readFigures') },
  Review: { screen: ReviewScreen, linking: 'app/review', layout: needs('reviewDays') },
  Unsent: { screen: UnsentScreen, linking: 'app/unsent' },
};
