import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { draftConflict, mayDeleteDraft, saveConflict, type RecordState } from '../src/record-rules';
import { GRANTS, roleAllows, type Ability, type Role } from '../src/roles';
import { reopenSchema } from '../src/schemas/records';

const at = (time: string) => `2026-05-03T${time}:00+05:30`;

const DRAFT: RecordState = {
  status: 'draft',
  version: 3,
  figuresVersion: 2,
  updatedAt: at('10:10'),
  createdBy: 'clerk',
  everClosed: false,
};

describe('a save', () => {
  it.each([
    ['of the current version applies, though it is older', { baseVersion: 3, updatedAt: at('10:00') }, null],
    ['made at 10:00 loses to one made at 10:10', { baseVersion: 2, updatedAt: at('10:00') }, 'newer_copy'],
    ['made at 10:20 wins', { baseVersion: 2, updatedAt: at('10:20') }, null],
    ['wins a tie by arriving later, whatever its offset', { updatedAt: '2026-05-03T04:40:00Z' }, null],
  ])('%s', (_, save, conflict) => expect(saveConflict(DRAFT, save)).toBe(conflict));

  it('never changes a closed day', () => {
    const closed = { ...DRAFT, status: 'closed' as const };
    expect(saveConflict(closed, { baseVersion: 3, updatedAt: at('23:00') })).toBe('record_closed');
  });

  it('leaves the newest offline edit standing, in any order of upload', () => {
    fc.assert(
      fc.property(fc.uniqueArray(fc.nat(1e12), { minLength: 1 }), (times) => {
        let stored: RecordState | undefined;
        for (const updatedAt of times.map((time) => new Date(time).toISOString()))
          if (!saveConflict(stored, { baseVersion: 0, updatedAt })) stored = { ...DRAFT, updatedAt };
        expect(Date.parse(stored!.updatedAt)).toBe(Math.max(...times));
      }),
    );
  });
});

it('acts on a draft only for someone who saw the figures that stand', () => {
  const conflicts = [1, 2, 3, 4, undefined].map((seen) => draftConflict(DRAFT, seen));
  expect(conflicts).toEqual(['figures_changed', null, null, 'figures_changed', null]);
  expect(draftConflict({ ...DRAFT, status: 'closed' }, 3)).toBe('record_closed');
});

it.each<[Role, string, boolean, boolean]>([
  ['owner', 'owner', true, true],
  ['entry', 'clerk', false, true],
  ['entry', 'clerk', true, false],
  ['entry', 'another', false, false],
  ['view', 'clerk', false, false],
])("as %s, user %s deleting the clerk's draft (ever closed: %s) is allowed: %s", (role, user, everClosed, allowed) => {
  expect(mayDeleteDraft({ ...DRAFT, everClosed }, role, user)).toBe(allowed);
});

it('reopens for a reason of 1 to 500 characters', () => {
  const accepted = [' \n', 'x', ` ${'x'.repeat(500)} `, 'x'.repeat(501)].map(
    (reason) => reopenSchema.safeParse({ reason }).success,
  );
  expect(accepted).toEqual([false, true, true, false]);
});

it('gives the owner every ability, and each member only those of the role', () => {
  const abilitiesOf = (role: Role) => Object.keys(GRANTS).filter((ability) => roleAllows(role, ability as Ability));
  expect(abilitiesOf('owner')).toEqual(Object.keys(GRANTS));
  expect(abilitiesOf('entry')).toEqual(['readFigures', 'editDrafts']);
  expect(abilitiesOf('view')).toEqual(['readFigures', 'readReports', 'exportRecords']);
});
