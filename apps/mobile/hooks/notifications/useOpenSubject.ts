import type { Company } from '@insights/domain/schemas/companies';
import { NO_PERMISSION } from '@insights/domain/wording';
import { CommonActions, StackActions, type NavigationAction } from '@react-navigation/native';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { navigationRef } from '@/lib/navigation';
import type { Subject } from '@/lib/push/push-channel';
import { toast } from '@/lib/toast';
import { setActiveCompany } from '@/store/device';
import { cachedCompanies, COMPANIES_KEY, refreshCompany } from '../useCompanies';
import { markRead } from './useNotifications';

function wayTo({ type, date }: Subject): NavigationAction {
  if (type === 'member_joined') return CommonActions.navigate('Team');
  if (type === 'sync_ok' || type === 'sync_failed') return StackActions.popTo('Home', { screen: 'BalanceSheet' });
  return date ? CommonActions.navigate('Record', { date }) : StackActions.popTo('Home', { screen: 'Daily' });
}

/** A company that was shared a moment ago is not in the cached list yet. */
async function findCompany(client: QueryClient, companyId: string): Promise<Company | undefined> {
  const cached = (): Company | undefined => cachedCompanies(client).find(({ id }) => id === companyId);
  if (!cached()) await client.refetchQueries({ queryKey: COMPANIES_KEY });
  return cached();
}

/** Switches to a notification's company, opens what it is about, and marks it read. */
export function useOpenSubject(): (subject: Subject) => Promise<void> {
  const client = useQueryClient();
  return useCallback(
    async (subject) => {
      const company = await findCompany(client, subject.companyId);
      if (!company) return toast.problem(NO_PERMISSION);
      void refreshCompany(client, company.id);
      setActiveCompany(company.id);
      navigationRef.dispatch(wayTo(subject));
      // Without a connection the subject still opens, and the notification stays unread.
      if (subject.notificationId) await markRead(client, [subject.notificationId]).catch(() => undefined);
    },
    [client],
  );
}
