import { needs } from '../screen-options';

const Unbuilt = (): null => null;

export const trendScreens = { Trends: { screen: Unbuilt, linking: 'app/trends', layout: needs('readFigures') } };
