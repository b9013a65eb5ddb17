import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { TabBar } from '@/components/tabs/TabBar';
import { TabScope } from '@/components/tabs/TabScope';
import { useCan } from '@/hooks/useActiveCompany';
import { BalanceSheetScreen } from './balance/BalanceSheetScreen';
import { DashboardScreen } from './dashboard/DashboardScreen';
import { DailyScreen } from './records/DailyScreen';
import { ReportsScreen } from './reports/ReportsScreen';
import { MoreScreen } from './settings/MoreScreen';

const screenOptions: BottomTabNavigationOptions = { headerShown: false };

function useReadsReports(): boolean {
  return useCan('readReports');
}

export const Tabs = createBottomTabNavigator({
  screenOptions,
  screenLayout: ({ children }) => <TabScope>{children}</TabScope>,
  tabBar: (props): ReactNode => <TabBar {...props} />,
  screens: {
    Dashboard: { screen: DashboardScreen, linking: '' },
    Daily: { screen: DailyScreen, linking: 'app/daily' },
    Reports: { screen: ReportsScreen, linking: 'app/reports', if: useReadsReports },
    BalanceSheet: { screen: BalanceSheetScreen, linking: 'app/balance-sheet', if: useReadsReports },
    More: { screen: MoreScreen, linking: 'app/more' },
  },
});
