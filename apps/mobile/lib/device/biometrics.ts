import * as LocalAuthentication from 'expo-local-authentication';

export async function hasBiometrics(): Promise<boolean> {
  return (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync();
}

/** False when the check fails, is cancelled, denied or absent. The phone's own passcode does not stand in for the PIN. */
export async function passesBiometrics(): Promise<boolean> {
  const options = { promptMessage: 'Unlock your figures', cancelLabel: 'Use PIN', disableDeviceFallback: true };
  return LocalAuthentication.authenticateAsync(options).then(
    (result) => result.success,
    () => false,
  );
}
