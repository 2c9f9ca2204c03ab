import { countEntries, selectNewestEntries } from '../db/entries';
import { deleteRow, insertRows, selectRow, updateRow } from '../db/rows';
import { newId } from './ids';

export function createEntries({ db, device, changes }) {
  return {
    get: id => db.read(sql => selectRow(sql, 'caseEntries', id)),

    newest: (clientId, limit) =>
      db.read(async sql => ({
        ...(await countEntries(sql, clientId)),
        entries: await selectNewestEntries(sql, clientId, limit),
      })),

    add: (clientId, fields, options) =>
      changes.commit(async (sql, now) => {
        const entry = {
          id: newId(device),
          clientId,
          ...fields,
          createdAt: now,
          updatedAt: now,
        };
        await insertRows(sql, 'caseEntries', [entry]);
        return entry;
      }, options),

    edit: (id, fields, options) =>
      changes.commit(
        (sql, updatedAt) =>
          updateRow(sql, 'caseEntries', id, { ...fields, updatedAt }),
        options,
      ),

    remove: id => changes.commit(sql => deleteRow(sql, 'caseEntries', id)),
  };
}
