import type { Day } from '@insights/domain/calendar';
import { grossSalesOf, mapAmounts, totalsFrom, type Totals } from '@insights/domain/figures';
import { sum, type Money } from '@insights/domain/money';
import { formatMoney } from '@insights/domain/money-format';
import type { DailyRecord } from '@insights/domain/schemas/records';
import { copyOnShow, latestSave, statusOf, type DayState, type DayStatus } from '../draft-queue/day-state';

/** A day is called missing only once it has come, and only in a month that has been read from the server. */
export function statusesOf(days: readonly DayState[], today: Day, monthIsKnown: boolean): Map<Day, DayStatus> {
  const statuses = days.map((day) => [day.date, statusOf(day)] as const);
  return new Map(statuses.filter(([date, status]) => status !== 'missing' || (monthIsKnown && date <= today)));
}

export function closedTotals(records: readonly DailyRecord[]): Totals & { closedDays: number } {
  const closed = records.filter(({ status }) => status === 'closed');
  const amounts = mapAmounts((field) => sum(closed.map((record) => record[field])));
  return { ...totalsFrom(sum(closed.map(grossSalesOf)), amounts), closedDays: closed.length };
}

/** The sales that go with the day's status: this phone's own while they are pending or not applied. */
export function salesOnRow(day: DayState): Money | null {
  const refused = statusOf(day) === 'notApplied' ? latestSave(day.refused) : undefined;
  const figures = refused?.figures ?? copyOnShow(day).figures;
  return figures && grossSalesOf(figures);
}

const PENDING_CAPTIONS = { save: 'Saved on this phone', submit: 'Submitted on this phone', delete: 'To be deleted' };

export function captionOnRow({ record, pending, refused }: DayState, currency: string): string {
  const waiting = pending.at(-1);
  if (waiting) return PENDING_CAPTIONS[waiting.kind];
  if (refused.length > 0 && record?.status === 'closed')
    return `Already closed at ${formatMoney(grossSalesOf(record), currency)}`;
  if (refused[0]?.refusal) return refused[0].refusal.message;
  if (!record) return '';
  if (record.status === 'draft' && record.sentBackNote !== null) return `Sent back: ${record.sentBackNote}`;
  if (record.status === 'draft' && record.everClosed) return `Reopened: ${record.reopenReason}`;
  return record.note || record.updatedByName;
}
