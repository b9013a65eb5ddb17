export { Pressable, Text } from 'react-native';
