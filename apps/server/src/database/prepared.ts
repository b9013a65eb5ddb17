import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Db } from './tables';

/** Stands for the argument of that name while a prepared query is built. */
export type Arg<Args> = <Name extends keyof Args>(name: Name) => RawBuilder<Args[Name]>;

class Placeholder<Args> {
  constructor(readonly name: keyof Args) {}
}

/** A query that is built once for each database. On the busiest routes, building costs more than running. */
export function prepared<Args, Row>(
  build: (db: Db, arg: Arg<Args>) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
  const compiled = new WeakMap<object, CompiledQuery<Row>>();
  const arg: Arg<Args> = (name) => sql`${new Placeholder<Args>(name)}`;

  return async (db, args) => {
    // A transaction shares its database's adapter.
    const { adapter } = db.getExecutor();
    let query = compiled.get(adapter);
    if (!query) compiled.set(adapter, (query = build(db, arg).compile()));
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? args[value.name as keyof Args] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** The values of an insert, each taken from the argument named as its column. */
export function argsFor<Row>(
  arg: Arg<Row>,
  columns: readonly (keyof Row)[],
): { [Column in keyof Row]: RawBuilder<Row[Column]> } {
  return Object.fromEntries(columns.map((column) => [column, arg(column)])) as ReturnType<typeof argsFor<Row>>;
}
