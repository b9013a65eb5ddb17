import { monthOf, type Day } from '@insights/domain/calendar';
import { roleAllows } from '@insights/domain/roles';
import type { Company } from '@insights/domain/schemas/companies';
import { todayIn } from '@insights/domain/time-zone';
import { focusManager, useQueries, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { pushChannel } from '@/lib/push/channel';
import { planReminders, type RemindedCompany } from '@/lib/push/reminder-plan';
import { serverNow, useDevice } from '@/store/device';
import { useCompanies } from '../useCompanies';
import { prefsQuery } from './useNotificationPrefs';
import { monthQuery } from '../records/useRecords';
import { usePendingSaves } from '../records/useUnsent';

// Both hooks read the clock as they draw, so the compiler must not keep their results.
const todayOf = ({ timeZone }: Company): Day => todayIn(timeZone, serverNow());

/** The companies whose days this user enters. A save that is still on this phone counts as entered. */
function useRemindedCompanies(enabled: boolean): RemindedCompany[] {
  'use no memo';
  const switchedOn = useQuery({ ...prefsQuery, enabled }).data?.enabledTypes.includes('entry_reminder');
  const all = useCompanies().data?.items ?? [];
  const companies = enabled && switchedOn ? all.filter(({ role }) => roleAllows(role, 'editDrafts')) : [];
  const months = useQueries({ queries: companies.map((company) => monthQuery(company.id, monthOf(todayOf(company)))) });
  const saves = usePendingSaves();
  return companies.map((company, index) => {
    const days = [...(months[index]?.data ?? []), ...saves.filter(({ companyId }) => companyId === company.id)];
    return { ...company, enteredToday: days.some(({ date }) => date === todayOf(company)) };
  });
}

/** Keeps the phone's own 20:00 reminders in step with what the app knows. Not `enabled`, it cancels them. */
export function useReminders(enabled: boolean): void {
  'use no memo';
  // Time has passed whenever the app comes back, so the plan is drawn up anew.
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const offsetMs = useDevice((state) => state.clockOffsetMs);
  const plan = planReminders(useRemindedCompanies(enabled), { now: serverNow(), offsetMs });

  // If the phone refuses one, the notification list still gets the server's reminder.
  const apply = useEffectEvent(() => void pushChannel.setReminders(plan).catch(() => undefined));
  const fingerprint = JSON.stringify(plan);
  useEffect(() => apply(), [fingerprint]);
}
