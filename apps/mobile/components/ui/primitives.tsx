import type { ComponentProps, JSXElementConstructor, Ref } from 'react';
import {
  ScrollView as NativeScrollView,
  TextInput as NativeTextInput,
  View as NativeView,
  type ViewStyle,
} from 'react-native';

// Only these take classes on every platform. Each is typed with what its twin for the browser does too.

type SharedViewProps = 'children' | 'testID' | 'accessible' | 'role' | `aria-${'busy' | 'hidden' | 'label' | 'modal'}`;

export interface ViewProps extends Pick<ComponentProps<typeof NativeView>, SharedViewProps> {
  className?: string;
  style?: ViewStyle;
}

export interface ScrollViewProps extends Omit<ComponentProps<typeof NativeScrollView>, 'style'> {
  contentContainerClassName?: string;
  ref?: Ref<NativeScrollView>;
}

export interface TextInputProps extends ComponentProps<typeof NativeTextInput> {
  ref?: Ref<NativeTextInput>;
}

export { Pressable, Text } from 'react-native';
export const View: JSXElementConstructor<ViewProps> = NativeView;
export const ScrollView: JSXElementConstructor<ScrollViewProps> = NativeScrollView;
export const TextInput: JSXElementConstructor<TextInputProps> = NativeTextInput;
