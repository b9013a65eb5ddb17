import { needs } from '../screen-options';
import { TrendsScreen } from './TrendsScreen';

export const trendScreens = {
  Trends: {
    screen: TrendsScreen,
    linking: 'app/trends',
    layout: needs('readFigures'),
    // Recent iOS takes a sideways drag anywhere as "back", and here that drag moves the cursor.
    options: { fullScreenGestureEnabled: false },
  },
};
