import type { Write } from '../database/write';
import { tooOften } from '../errors';

/** At most `most` uses in any stretch of `periodMs`, counted in the database so that all servers share it. */
export interface Limit {
  name: string;
  most: number;
  periodMs: number;
  problem: string;
}

export interface Allowance {
  isSpent: boolean;
  refuseIfSpent: () => void;
  use: () => Promise<void>;
}

/** Locks the subject's allowance until the transaction ends. */
export async function lockAllowance({ trx, now }: Write, limit: Limit, subject: string): Promise<Allowance> {
  const key = `${limit.name} ${subject}`;
  const expiresAt = now + limit.periodMs;
  const row = await trx
    .insertInto('allowances')
    .values({ key, uses: '[]', expiresAt })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ expiresAt }))
    .returning('uses')
    .executeTakeFirstOrThrow();
  const uses = (JSON.parse(row.uses) as number[]).filter((time) => time > now - limit.periodMs);
  const isSpent = uses.length >= limit.most;

  return {
    isSpent,
    refuseIfSpent() {
      if (isSpent) throw tooOften(limit.problem, Math.min(...uses) + limit.periodMs - now);
    },
    async use() {
      await trx
        .updateTable('allowances')
        .set({ uses: JSON.stringify([...uses, now]) })
        .where('key', '=', key)
        .execute();
    },
  };
}

export async function spendAllowance(write: Write, limit: Limit, subject: string): Promise<void> {
  const allowance = await lockAllowance(write, limit, subject);
  allowance.refuseIfSpent();
  await allowance.use();
}
