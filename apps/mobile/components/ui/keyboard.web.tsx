// A browser keeps the focused field in view by itself.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView, View as KeyboardStickyView } from 'react-native';
export { ScrollView as KeyboardAwareScrollView } from './primitives';
