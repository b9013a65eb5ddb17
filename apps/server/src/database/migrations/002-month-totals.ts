import { sql } from 'kysely';
import type { Db, Engine } from '../tables';
import { CLUSTERED } from './001-first-tables';

const AMOUNTS = [
  '"grossSales"',
  'returns',
  '"directCost"',
  '"operatingExpense"',
  'consumption',
  'interest',
  'depreciation',
  'tax',
];
const TOTALS = ['"closedDays"', ...AMOUNTS];

const COLUMNS = `
  "companyId" text not null references companies on delete cascade,
  month text not null,
  ${TOTALS.map((name) => `${name} bigint not null`).join()},
  primary key ("companyId", month)`;

const FILL = `
  insert into "monthTotals"
  select "companyId", substr(date, 1, 7), count(*), ${AMOUNTS.map((name) => `sum(${name})`).join()}
  from records where status = 'closed' group by 1, 2`;

// A closed day is deleted only with its company, which takes the totals along.
const TRIGGERS = [
  { name: 'addImportedDay', event: 'insert', row: 'new', sign: '+' },
  { name: 'addClosedDay', event: 'update', row: 'new', sign: '+' },
  { name: 'subtractReopenedDay', event: 'update', row: 'old', sign: '-' },
];

function triggerStatements({ name, event, row, sign }: (typeof TRIGGERS)[number], engine: Engine): string[] {
  const amounts = AMOUNTS.map((amount) => `${sign}${row}.${amount}`);
  const additions = TOTALS.map((total) => `${total} = "monthTotals".${total} + excluded.${total}`);
  const change = `
    insert into "monthTotals" values (${row}."companyId", substr(${row}.date, 1, 7), ${sign}1, ${amounts.join()})
    on conflict ("companyId", month) do update set ${additions.join()};`;
  const trigger = `create trigger "${name}" after ${event} on records for each row when (${row}.status = 'closed')`;
  if (engine === 'sqlite') return [`${trigger} begin ${change} end`];
  return [
    `create function "${name}"() returns trigger language plpgsql as $$ begin ${change} return null; end $$`,
    `${trigger} execute function "${name}"()`,
  ];
}

/** Each month's closed days, summed. Triggers keep the sums, so that no way of writing a day can leave them behind. */
export async function createMonthTotals(db: Db, engine: Engine): Promise<void> {
  const table = `create table "monthTotals" (${COLUMNS}) ${CLUSTERED[engine]}`;
  for (const statement of [table, FILL, ...TRIGGERS.flatMap((trigger) => triggerStatements(trigger, engine))])
    await sql.raw(statement).execute(db);
}
