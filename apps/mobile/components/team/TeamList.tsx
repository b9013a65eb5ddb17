import type { Company } from '@insights/domain/schemas/companies';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';
import { ADD_BUTTON_CLEARANCE } from '@/components/ui/AddButton';
import { LIST_SPACING } from '@/components/ui/list-spacing';
import { usePullToRefresh } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import type { TeamRow } from '@/lib/team/team-rows';
import { InviteCard } from './InviteCard';
import { MemberCard } from './MemberCard';
import { TeamDialog, type TeamQuestion } from './TeamDialog';

interface TeamListProps {
  rows: TeamRow[];
  companies: Company[];
  /** The company that the rows are about, if only one. */
  within: Company | undefined;
  header: ReactElement;
  footer: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function TeamList({ rows, companies, within, header, footer, onRefresh }: TeamListProps): ReactNode {
  const [question, setQuestion] = useState<TeamQuestion | null>(null);
  const renderRow = useCallback<ListRenderItem<TeamRow>>(
    ({ item: row }) => {
      if (row.kind === 'invite') return <InviteCard invite={row.invite} companies={companies} onAsk={setQuestion} />;
      if (row.kind === 'member')
        return <MemberCard member={row.member} companies={companies} within={within} onAsk={setQuestion} />;
      return (
        <Text variant="caption" role="heading" className="px-1 pt-1 font-semibold uppercase tracking-wide">
          {`${row.title} · ${row.count}`}
        </Text>
      );
    },
    [companies, within],
  );
  return (
    <>
      <FlatList
        testID="team list"
        tabIndex={0}
        data={rows}
        renderItem={renderRow}
        initialNumToRender={7}
        maxToRenderPerBatch={2}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        refreshControl={usePullToRefresh(onRefresh)}
        {...LIST_SPACING}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListFooterComponentStyle={[LIST_SPACING.ListFooterComponentStyle, { paddingBottom: ADD_BUTTON_CLEARANCE }]}
      />
      {question && <TeamDialog question={question} companies={companies} onClose={() => setQuestion(null)} />}
    </>
  );
}
