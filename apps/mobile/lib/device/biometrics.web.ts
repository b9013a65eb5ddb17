// A browser offers no face or fingerprint check, so the PIN always stands in.
const absent = (): Promise<boolean> => Promise.resolve(false);

export { absent as hasBiometrics, absent as passesBiometrics };
