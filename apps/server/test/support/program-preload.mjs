// Loaded ahead of the built server, to put it in states that tests cannot reach from outside.
import Sqlite from 'better-sqlite3';

if (process.env.CLOCK_AHEAD_MS) {
  const realNow = Date.now;
  Date.now = () => realNow() + Number(process.env.CLOCK_AHEAD_MS);
}

// Kills the process just after it has run the DIE_COUNT-th SQLite statement that matches DIE_AFTER.
if (process.env.DIE_AFTER) {
  const fatal = new RegExp(process.env.DIE_AFTER);
  let left = Number(process.env.DIE_COUNT);
  const statement = Object.getPrototypeOf(new Sqlite(':memory:').prepare('select 1'));
  const { run } = statement;
  statement.run = function (...values) {
    const result = run.apply(this, values);
    if (fatal.test(this.source) && --left === 0) process.kill(process.pid, 'SIGKILL');
    return result;
  };
}
