import { counted } from '@insights/domain/wording';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { CloseResults } from '@/components/records/review/CloseResults';
import { CloseTicked } from '@/components/records/review/CloseTicked';
import { ReviewRow } from '@/components/records/review/ReviewRow';
import { Button } from '@/components/ui/Button';
import { View } from '@/components/ui/primitives';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { LIST_SPACING } from '@/components/ui/list-spacing';
import { usePullToRefresh } from '@/components/ui/ScrollBody';
import { Footer } from '@/components/ui/Sheet';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useBatchClose } from '@/hooks/records/useBatchClose';
import { useRefreshCompany } from '@/hooks/useCompanies';
import { useReviewQueue } from '@/hooks/records/useRecords';

export function ReviewScreen(): ReactNode {
  const navigation = useNavigation();
  const company = useActiveCompany();
  const query = useReviewQueue(company.id);
  const waiting = query.data ?? [];
  const batch = useBatchClose(company.id, waiting);
  const [first] = waiting;

  const summary = first ? (
    <View className="flex-row items-center justify-between">
      <Text variant="secondary" className="shrink pl-1">
        {counted(waiting.length, 'day')} ready to close
      </Text>
      <Button look="plain" size="small" label={batch.allTicked ? 'Untick all' : 'Tick all'} onPress={batch.toggleAll} />
    </View>
  ) : (
    <StateMessage
      icon="task-alt"
      title="Nothing to review"
      message="Days appear here when your team submits them for closing."
      action={{
        label: 'See daily records',
        onPress: () => navigation.navigate('Home', { screen: 'Daily' }, { pop: true }),
      }}
    />
  );

  return (
    <Screen title="Review" subtitle={company.name} leave="back">
      <FlatList
        tabIndex={0}
        data={waiting}
        keyExtractor={({ date }) => date}
        renderItem={({ item }) => (
          <ReviewRow
            record={item}
            ticked={batch.isTicked(item.date)}
            pending={batch.hasPendingEdit(item.date)}
            onTick={() => batch.toggle(item)}
          />
        )}
        windowSize={3}
        refreshControl={usePullToRefresh(useRefreshCompany(company.id))}
        ListHeaderComponent={<QueryView query={query}>{() => summary}</QueryView>}
        {...LIST_SPACING}
      />
      {first && (
        <Footer>
          {batch.ticked.length > 0 ? (
            <CloseTicked ticked={batch.ticked} busy={batch.closing} onClose={(days) => void batch.close(days)} />
          ) : (
            <Button
              size="large"
              label="Review one by one"
              onPress={() => navigation.navigate('Record', { date: first.date })}
            />
          )}
        </Footer>
      )}
      {batch.results && <CloseResults company={company} results={batch.results} onClose={batch.dismissResults} />}
    </Screen>
  );
}
