import { roleAllows } from '@insights/domain/roles';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';
import { latestSave, type DayActions } from '@/lib/draft-queue/day-state';
import { isPending } from '@/lib/draft-queue/formats';
import { setActiveCompany } from '@/store/device';
import { NotAppliedCard } from './NotAppliedCard';
import { PendingCard } from './PendingCard';
import { useCompanyOf } from './UnsentCard';

/** The actions are either all pending or all refused. */
function DayCard({ actions }: { actions: DayActions }): ReactNode {
  const navigation = useNavigation();
  const [first] = actions;
  const { company } = useCompanyOf(first);

  const open = (reenter?: true) => (): void => {
    setActiveCompany(first.company.id);
    navigation.navigate('Record', { date: first.date, reenter });
  };
  const onOpen = company && open();
  if (isPending(first)) return <PendingCard actions={actions} onOpen={onOpen} />;

  const save = latestSave(actions);
  const canReenter =
    company && roleAllows(company.role, 'editDrafts') && save && save.refusal?.code !== 'record_closed';
  return <NotAppliedCard actions={actions} onOpen={onOpen} onReenter={canReenter ? open(true) : undefined} />;
}

/** A long queue changes with every upload, and only the day that changed is drawn again. */
export const UnsentDay = memo(DayCard, (before, after) => shallow(before.actions, after.actions));
