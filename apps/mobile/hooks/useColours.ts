import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '@/constants/tokens';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

/** For what classes cannot reach: icons, charts, Paper and the navigators. */
export function useColours(): Palette {
  return PALETTES[useIsDark() ? 'dark' : 'light'];
}
