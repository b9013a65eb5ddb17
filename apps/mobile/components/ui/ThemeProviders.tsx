import { useMemo, type ReactNode } from 'react';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';
import { useColours, useIsDark } from '@/hooks/useColours';

/** Above the tab bar and a form's main button. */
const TOAST_OFFSET = 84;

/** Narrow enough to leave the add button free. */
const TOAST_STYLE = { borderRadius: 12, maxWidth: '60%' } as const;

/** Hands the tokens to the libraries that classes do not reach. */
export function ThemeProviders({ children }: { children: ReactNode }): ReactNode {
  const colours = useColours();
  const dark = useIsDark();
  // Importing one of Paper's themes by name would bundle the whole library.
  const base = useTheme();
  const { bottom } = useSafeAreaInsets();
  const theme = useMemo(
    () => ({
      ...base,
      dark,
      colors: { ...base.colors, primary: colours.brand, surface: colours.card, surfaceVariant: colours.line },
    }),
    [base, dark, colours],
  );
  return (
    <ThemeProvider theme={theme}>
      <ToastProvider
        offsetBottom={bottom + TOAST_OFFSET}
        duration={3000}
        normalColor={colours.neutral}
        successColor={colours.good}
        dangerColor={colours.bad}
        style={TOAST_STYLE}
      >
        {children}
      </ToastProvider>
    </ThemeProvider>
  );
}
