import { useMemo, type ReactNode } from 'react';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';
import { useColours, useIsDark } from '@/hooks/useColours';

/** Above the tab bar, the add button and a form's main button. */
const TOAST_OFFSET = 148;

/** Hands the tokens to the libraries that classes do not reach. */
export function ThemeProviders({ children }: { children: ReactNode }): ReactNode {
  const colours = useColours();
  const base = useIsDark() ? MD3DarkTheme : MD3LightTheme;
  const { bottom } = useSafeAreaInsets();
  const theme = useMemo(
    () => ({
      ...base,
      colors: { ...base.colors, primary: colours.brand, surface: colours.card, surfaceVariant: colours.line },
    }),
    [base, colours],
  );
  return (
    <ThemeProvider theme={theme}>
      <ToastProvider
        offsetBottom={bottom + TOAST_OFFSET}
        duration={3000}
        normalColor={colours.neutral}
        successColor={colours.good}
        dangerColor={colours.bad}
        style={{ borderRadius: 12 }}
      >
        {children}
      </ToastProvider>
    </ThemeProvider>
  );
}
