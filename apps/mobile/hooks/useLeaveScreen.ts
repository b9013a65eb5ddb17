import { useNavigation } from '@react-navigation/native';

/** Goes back after slow work, unless the user has gone elsewhere in the meantime. */
export function useLeaveScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
