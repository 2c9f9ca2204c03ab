import { selectRow, updateRow } from './rows';

export const selectSettings = sql => selectRow(sql, 'settings', 1);

export const updateSettings = (sql, changes) =>
  updateRow(sql, 'settings', 1, changes);

/** Remembers that there is something which no backup holds, and since when. */
export const noteChange = (sql, now) =>
  sql.run(
    'UPDATE settings SET changeCount = changeCount + 1, changedSince = coalesce(changedSince, ?)',
    [now],
  );
