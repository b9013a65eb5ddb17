import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { APP_NAME } from '@/constants/config';
import { useActiveCompanyIfAny } from '@/hooks/useActiveCompany';
import { useColours, useIsDark } from '@/hooks/useColours';
import { navigationRef } from '@/lib/navigation';
import { CompanyListScreen } from './companies/CompanyListScreen';
import { companyScreens } from './companies/screens';
import { recordScreens } from './records/screens';
import { settingsScreens } from './settings/screens';
import { spreadsheetScreens } from './spreadsheets/screens';
import { Tabs } from './Tabs';
import { teamScreens } from './team/screens';
import { trendScreens } from './trends/screens';

/** The tabs need a company, so until one is chosen the list of companies stands in their place. */
function Home({ children }: { children: ReactNode }): ReactNode {
  return useActiveCompanyIfAny() ? children : <CompanyListScreen />;
}

const RootStack = createNativeStackNavigator({
  initialRouteName: 'Home',
  screenOptions: { headerShown: false },
  screens: {
    Home: { screen: Tabs, linking: '', layout: ({ children }) => <Home>{children}</Home> },
    ...companyScreens,
    ...recordScreens,
    ...trendScreens,
    ...teamScreens,
    ...settingsScreens,
    ...spreadsheetScreens,
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Only an interface can merge with the library's.
  interface RootNavigator extends RootStackType {}
}

const StaticNavigation = createStaticNavigation(RootStack);
const linking = { prefixes: ['businessinsights://'], config: { initialRouteName: 'Home' as const } };
const documentTitle = { formatter: (): string => APP_NAME };

export function Navigation(): ReactNode {
  const { page, card, ink, line, brand } = useColours();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background: page, card, text: ink, border: line, primary: brand } }),
    [base, page, card, ink, line, brand],
  );
  return <StaticNavigation ref={navigationRef} theme={theme} linking={linking} documentTitle={documentTitle} />;
}
