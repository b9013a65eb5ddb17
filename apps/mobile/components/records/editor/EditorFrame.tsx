import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAwareScrollView, KeyboardStickyView } from '@/components/ui/keyboard';
import { Footer } from '@/components/ui/Sheet';

/** Room for a field's error or query under it. */
const GAP_ABOVE_FOOTER = 44;

/** Fields that scroll over a footer that rides on the keyboard, with the focused field clear of both. */
export function EditorFrame({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + GAP_ABOVE_FOOTER}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        {/* A hidden screen measures nothing, which is no reason to draw the form again. */}
        <View onLayout={({ nativeEvent }) => setFooterHeight((known) => nativeEvent.layout.height || known)}>
          <Footer>{footer}</Footer>
        </View>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 1, gap: 16, paddingHorizontal: 20, paddingVertical: 12 } });
