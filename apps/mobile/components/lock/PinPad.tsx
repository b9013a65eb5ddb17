import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import OtpInput from 'react-native-otp-textinput';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PIN_LENGTH } from '@/constants/config';
import { useColours } from '@/hooks/useColours';
import { useDigitKeys } from '@/hooks/lock/useDigitKeys';
import { buzz } from '@/lib/device/haptics';
import { LockIcon } from './LockIcon';

const KEY = 'h-16 w-20 items-center justify-center rounded-2xl';
const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

function PinDots({ typed }: { typed: number }): ReactNode {
  const { lockAccent, neutral } = useColours();
  const tints = Array.from({ length: PIN_LENGTH }, (_, index) => (index < typed ? lockAccent : neutral));
  return (
    <View role="status" accessible aria-label={`${typed} of ${PIN_LENGTH} digits typed`}>
      <View aria-hidden className="pointer-events-none">
        <OtpInput
          disabled
          tabIndex={-1}
          inputCount={PIN_LENGTH}
          tintColor={tints}
          offTintColor={tints}
          textInputStyle={styles.dot}
        />
      </View>
    </View>
  );
}

interface PinPadProps {
  /** Called at the last digit, and the pad then starts empty again. */
  onPin: (pin: string) => void;
  /** Shown at the left of the zero. */
  onBiometrics?: () => void;
}

export function PinPad({ onPin, onBiometrics }: PinPadProps): ReactNode {
  const [pin, setPin] = useState('');
  const erase = (): void => setPin(pin.slice(0, -1));
  const type = (digit: string): void => {
    buzz('tick');
    const typed = pin + digit;
    setPin(typed.length < PIN_LENGTH ? typed : '');
    if (typed.length === PIN_LENGTH) onPin(typed);
  };
  useDigitKeys(type, erase);

  const digitKey = (digit: string): ReactNode => (
    <Touchable key={digit} label={digit} onPress={() => type(digit)} className={`${KEY} bg-lock-key`}>
      <Text variant="figure" className="font-semibold text-lock-ink">
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View className="items-center gap-3">
      <PinDots typed={pin.length} />
      {DIGIT_ROWS.map((row) => (
        <View key={row[0]} className="flex-row gap-3">
          {row.map(digitKey)}
        </View>
      ))}
      <View className="flex-row gap-3">
        {onBiometrics ? (
          <Touchable label="Unlock with face or fingerprint" onPress={onBiometrics} className={KEY}>
            <LockIcon name="fingerprint" size={32} colour="lockAccent" />
          </Touchable>
        ) : (
          <View className={KEY} />
        )}
        {digitKey('0')}
        <Touchable label="Erase a digit" onPress={erase} className={KEY}>
          <LockIcon name="backspace" size={24} colour="lockMuted" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    color: 'transparent',
    width: 16,
    height: 16,
    margin: 8,
    marginBottom: 20,
    padding: 0,
    borderRadius: 8,
    borderWidth: 8,
    borderBottomWidth: 8,
  },
});
