import { useState, type ReactNode } from 'react';
import { StyleSheet, View as NativeView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { HeaderProps } from './Header';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { View } from './primitives';
import { Screen } from './Screen';

/** Room for a field's error under it. */
const GAP_UNDER_FIELD = 56;

/** Holds a screen's main buttons under what scrolls. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  return <View className="gap-2 border-t border-line bg-card px-5 py-3">{children}</View>;
}

interface FormBodyProps {
  footer?: ReactNode;
  children: ReactNode;
}

/** Fields that scroll over a footer that rides on the keyboard, with the focused field clear of both. */
export function FormBody({ footer, children }: FormBodyProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + GAP_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          {/* A hidden screen measures nothing, which is no reason to draw the form again. */}
          <NativeView onLayout={({ nativeEvent }) => setFooterHeight((known) => nativeEvent.layout.height || known)}>
            <Footer>{footer}</Footer>
          </NativeView>
        </KeyboardStickyView>
      )}
    </>
  );
}

/** A form that slides up: give its screen the `SHEET` options. */
export function Sheet({ footer, children, leave = 'close', ...header }: HeaderProps & FormBodyProps): ReactNode {
  return (
    <Screen leave={leave} {...header}>
      <FormBody footer={footer}>{children}</FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 1, gap: 16, paddingHorizontal: 20, paddingVertical: 16 } });
