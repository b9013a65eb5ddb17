import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HeaderProps } from './Header';
import { KeyboardAwareScrollView } from './keyboard';
import { Screen } from './Screen';

/** Room for a field's error under it. */
const GAP_ABOVE_KEYBOARD = 72;

/** Fields that scroll, with the focused one always above the keyboard. */
export function FormBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={GAP_ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Holds a screen's main buttons under what scrolls. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  return <View className="gap-2 border-t border-line bg-card px-5 py-3">{children}</View>;
}

interface SheetProps extends HeaderProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** A form that slides up: give its screen the `SHEET` options. */
export function Sheet({ footer, children, leave = 'close', ...header }: SheetProps): ReactNode {
  return (
    <Screen leave={leave} {...header}>
      <FormBody>{children}</FormBody>
      {footer && <Footer>{footer}</Footer>}
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 1, gap: 16, padding: 20 } });
