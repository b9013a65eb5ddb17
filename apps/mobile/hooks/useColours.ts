import { Appearance } from 'react-native';
import { create } from 'zustand';
import { PALETTES, type Palette } from '@/constants/tokens';

// One listener serves every icon. The web's `useColorScheme` asks the browser at each render, and can miss a change.
export const useIsDark = create<boolean>((set) => {
  Appearance.addChangeListener(({ colorScheme }) => set(colorScheme === 'dark'));
  return Appearance.getColorScheme() === 'dark';
});

/** For what classes cannot reach: icons, charts, Paper and the navigators. */
export function useColours(): Palette {
  return PALETTES[useIsDark() ? 'dark' : 'light'];
}
