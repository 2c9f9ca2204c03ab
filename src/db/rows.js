import { Failure } from '../ports/Failure';

const ROWS_PER_STATEMENT = 200;

// Values are always bound. Names cannot be, so they are held to plain letters.
function named(name) {
  if (!/^[A-Za-z]+$/.test(name)) {
    throw new TypeError('Not a table or column name');
  }
  return name;
}

const placeholders = values => values.map(() => '?').join(', ');

/** Inserts rows that all have the first one's columns. */
export async function insertRows(sql, table, rows) {
  const columns = Object.keys(rows[0] ?? {}).map(named);
  const tuple = `(${placeholders(columns)})`;
  for (let first = 0; first < rows.length; first += ROWS_PER_STATEMENT) {
    const batch = rows.slice(first, first + ROWS_PER_STATEMENT);
    await sql.run(
      `INSERT INTO ${named(table)} (${columns.join(', ')})
        VALUES ${batch.map(() => tuple).join(', ')}`,
      batch.flatMap(row => columns.map(column => row[column])),
    );
  }
}

function found(row) {
  if (!row) {
    throw new Failure('recordGone');
  }
  return row;
}

export async function selectRow(sql, table, id) {
  return found(
    await sql.one(`SELECT * FROM ${named(table)} WHERE id = ?`, [id]),
  );
}

/** Returns the row as it now stands. */
export async function updateRow(sql, table, id, changes) {
  const assignments = Object.keys(changes).map(name => `${named(name)} = ?`);
  return found(
    await sql.one(
      `UPDATE ${named(table)} SET ${assignments.join(', ')} WHERE id = ? RETURNING *`,
      [...Object.values(changes), id],
    ),
  );
}

/** Returns the row as it stood, if there was one. */
export const deleteRow = (sql, table, id) =>
  sql.one(`DELETE FROM ${named(table)} WHERE id = ? RETURNING *`, [id]);
