import { Failure } from '../ports/Failure';

export const CONSTRAINT_BROKEN = 19;

const FAILURE_BY_RESULT_CODE = {
  10: 'storageFailed',
  11: 'databaseDamaged',
  13: 'storageFull',
  14: 'storageFailed',
  26: 'databaseDamaged',
};

/**
 * The one way to the connection. Jobs run one at a time, in the order asked, so
 * no statement lands inside another job's transaction. A job gets `sql` and
 * must not wait for another job.
 */
export function createQueue(connection) {
  let tail = Promise.resolve();
  let closing = null;

  async function all(statement, params = []) {
    try {
      return await connection.execute(statement, params);
    } catch (cause) {
      // An extended result code carries the plain one in its low byte.
      const code = FAILURE_BY_RESULT_CODE[cause.code % 256];
      throw code ? new Failure(code, { cause }) : cause;
    }
  }

  const sql = {
    all,
    run: all,
    one: async (statement, params) => (await all(statement, params))[0] ?? null,
  };

  function enqueue(job) {
    if (closing) {
      return Promise.reject(new Failure('locked'));
    }
    const result = tail.then(() => job(sql));
    tail = result.then(ignore, ignore);
    return result;
  }

  async function transact(job) {
    await all('BEGIN IMMEDIATE');
    try {
      const result = await job(sql);
      await all('COMMIT');
      return result;
    } catch (error) {
      // After some errors SQLite has already rolled back, and says so.
      await all('ROLLBACK').catch(ignore);
      throw error;
    }
  }

  return {
    read: enqueue,
    write: job => enqueue(() => transact(job)),
    /** Lets the jobs already asked for finish, and refuses later ones. */
    close() {
      closing = closing ?? enqueue(() => connection.close());
      return closing;
    },
  };
}

function ignore() {}
