import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { KeyboardAvoidingView } from './keyboard';
import { ScrollView, View } from './primitives';
import { Text } from './Text';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A short sheet over the bottom of the screen, shown while it is mounted. It is no native modal, since one of those
 * would stay above the lock screen. Its children are drawn outside the screen, so pass them what they need as props.
 */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  useAndroidBack(onClose);
  // A tap on a button leaves the keyboard up, typing into a field that this covers.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: insets.top + 48 }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="w-full max-w-xl shrink self-center rounded-t-3xl bg-card"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center gap-2 pl-5 pr-2 pt-3">
            <Text variant="section" role="heading" className="flex-1">
              {title}
            </Text>
            <IconButton bare tone="neutral" icon="close" label="Dismiss" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-5 pb-5 pt-2">
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

interface ConfirmDialogProps extends Omit<DialogProps, 'children'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  busy,
  onConfirm,
  children,
  ...dialog
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog {...dialog}>
      <Text>{message}</Text>
      {children}
      <View className="gap-2">
        <Button label={confirmLabel} look={danger ? 'danger' : 'solid'} busy={busy} onPress={onConfirm} />
        <Button label={cancelLabel} look="outline" onPress={dialog.onClose} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: '#00000099' } });
