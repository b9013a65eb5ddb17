import { counted } from '@insights/domain/wording';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { STATUSES } from '@/components/records/statuses';
import { TypedCard } from '@/components/records/unsent/TypedCard';
import { UnsentDay } from '@/components/records/unsent/UnsentDay';
import { Notice } from '@/components/ui/Notice';
import { View } from '@/components/ui/primitives';
import { Screen } from '@/components/ui/Screen';
import { LIST_SPACING } from '@/components/ui/list-spacing';
import { StateMessage } from '@/components/ui/StateMessage';
import { useDrafts } from '@/hooks/records/useUnsent';
import { groupByDay } from '@/lib/draft-queue/day-state';
import { isPending } from '@/lib/draft-queue/formats';

export function UnsentScreen(): ReactNode {
  const { queue, uploader, typed } = useDrafts();
  const { actions, unreadable, loaded } = useStore(queue.state);
  const { forms } = useStore(typed.state);
  const refused = [...groupByDay(actions.filter((action) => !isPending(action))).values()];
  const pending = [...groupByDay(actions.filter(isPending)).values()];

  const header = (
    <View className="gap-3">
      {pending.length > 0 && (
        <Notice
          tone="warning"
          icon={STATUSES.pending.icon}
          title={`${counted(pending.length, 'day')} waiting to upload`}
          message="Kept on this phone until the server can be reached."
          action={{ label: 'Try now', onPress: () => void uploader.run() }}
        />
      )}
      {unreadable > 0 && (
        <Notice
          tone="bad"
          message={`This version of the app cannot read ${counted(unreadable, 'stored entry', 'stored entries')}. Nothing has been erased: try updating the app.`}
        />
      )}
    </View>
  );
  const allSent = loaded && unreadable === 0;

  return (
    <Screen title="Unsent" subtitle="On this phone only" leave="back">
      <FlatList
        tabIndex={0}
        data={[...refused, ...pending, ...forms.values()]}
        keyExtractor={(item) => (Array.isArray(item) ? item[0].id : item.id)}
        renderItem={({ item }) => (Array.isArray(item) ? <UnsentDay actions={item} /> : <TypedCard {...item} />)}
        initialNumToRender={3}
        windowSize={3}
        ListHeaderComponent={pending.length > 0 || unreadable > 0 ? header : null}
        ListEmptyComponent={
          allSent ? (
            <StateMessage
              icon="cloud-done"
              title="Everything is sent"
              message="The server has all that you saved on this phone."
            />
          ) : null
        }
        {...LIST_SPACING}
      />
    </Screen>
  );
}
