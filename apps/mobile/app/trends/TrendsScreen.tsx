import { closedAmounts, type TrendPeriod } from '@insights/domain/trend-period';
import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TrendChart } from '@/components/trends/TrendChart';
import { TrendControls } from '@/components/trends/TrendControls';
import { TrendDetails } from '@/components/trends/TrendDetails';
import { NoClosedDays, TrendSkeleton } from '@/components/trends/TrendStates';
import { TrendTable } from '@/components/trends/TrendTable';
import { classes } from '@/components/ui/classes';
import { IconButton } from '@/components/ui/IconButton';
import { View } from '@/components/ui/primitives';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { BODY_SPACING, ScrollBody } from '@/components/ui/ScrollBody';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useRefreshCompany } from '@/hooks/useCompanies';
import { useTrendChoice } from '@/hooks/trends/useTrendChoice';
import { useTrendPeriod } from '@/hooks/trends/useTrendPeriod';

function TrendsBody({ asTable }: { asTable: boolean }): ReactNode {
  const company = useActiveCompany();
  const { currency } = company;
  const [choice, choose] = useTrendChoice(company.id);
  const stepped = useTrendPeriod(company, choice);
  const refresh = useRefreshCompany(company.id);
  const page = useRef<ScrollView>(null);
  const isolate = (slot: number | null): void => {
    choose({ slot });
    page.current?.scrollTo({ y: 0 });
  };

  const { error, dataUpdatedAt, refetch, isPlaceholderData } = stepped.query;
  const categories = stepped.period?.categories ?? [];
  const only = categories.length > 1 ? categories.find(({ slot }) => slot === choice.slot) : undefined;
  const slot = only?.slot ?? null;

  const figures = (period: TrendPeriod): ReactNode => {
    if (closedAmounts(period.total.values).length === 0)
      return <NoClosedDays drafts={period.draftDates.length} lastClosed={stepped.lastClosed} />;
    if (asTable) return <TrendTable {...{ period, only, currency }} />;
    return (
      <>
        <TrendChart {...{ period, only, choice, currency, choose }} />
        <TrendDetails {...{ period, slot, currency, choose }} onIsolate={isolate} />
      </>
    );
  };

  const body = (
    <>
      <TrendControls {...{ stepped, choice, slot, choose }} charted={!asTable} />
      <QueryView query={{ data: stepped.period, error, dataUpdatedAt, refetch }} skeleton={<TrendSkeleton />}>
        {(period) => (
          <View
            aria-busy={isPlaceholderData}
            className={classes('gap-3', asTable && 'flex-1', isPlaceholderData ? 'opacity-40' : 'opacity-100')}
          >
            {figures(period)}
          </View>
        )}
      </QueryView>
    </>
  );

  if (asTable) return <View className={classes(BODY_SPACING, 'flex-1')}>{body}</View>;
  return (
    <ScrollBody ref={page} onRefresh={refresh}>
      {body}
    </ScrollBody>
  );
}

export function TrendsScreen(): ReactNode {
  const company = useActiveCompany();
  const [asTable, setAsTable] = useState(false);
  return (
    <Screen
      title="Sales trends"
      subtitle={company.name}
      leave="back"
      action={
        <IconButton
          icon={asTable ? 'insights' : 'table-chart'}
          label={asTable ? 'Show chart' : 'Show table'}
          onPress={() => setAsTable(!asTable)}
        />
      }
    >
      <GestureHandlerRootView>
        <TrendsBody asTable={asTable} />
      </GestureHandlerRootView>
    </Screen>
  );
}
