import { StackActions, useNavigation } from '@react-navigation/native';
import { setActiveCompany } from '@/store/device';

/** Makes a company the active one and shows its dashboard. */
export function useOpenCompany(): (companyId: string) => void {
  const navigation = useNavigation();
  return (companyId) => {
    setActiveCompany(companyId);
    navigation.dispatch(StackActions.popTo('Home', { screen: 'Dashboard' }));
  };
}
