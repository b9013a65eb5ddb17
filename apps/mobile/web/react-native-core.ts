// All that NativeWind's runtime takes from React Native in a browser.
export { Appearance, AppState, StyleSheet } from 'react-native';
