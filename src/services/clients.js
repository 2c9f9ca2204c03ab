import {
  countClientRecords,
  insertClients,
  selectClient,
  selectOwingSerials,
  selectTags,
  sumOwing,
  updateArchived,
  updateClient,
} from '../db/clients';
import { resettle } from '../db/ledger';
import { deleteRow, updateRow } from '../db/rows';
import { selectUpcoming } from '../db/sessions';
import { nameSignature, phoneSignature } from '../rules/namesakes';
import { newId } from './ids';

const LOOKALIKES_READ = 100;

export const newClient = (device, fields, now) => ({
  id: newId(device),
  archived: false,
  ...fields,
  createdAt: now,
  updatedAt: now,
});

async function upcomingAtOtherFee(sql, clientId, fee, now) {
  const upcoming = await selectUpcoming(sql, clientId, now);
  return upcoming.filter(
    session => session.status === 'scheduled' && session.fee !== fee,
  );
}

export function createClients({ db, device, changes, search, cabinet }) {
  return {
    get: id => db.read(sql => selectClient(sql, id)),
    tags: () => db.read(selectTags),
    countRecords: id => db.read(sql => countClientRecords(sql, id)),

    /** A client other than `id` whose 'fullName' or 'phone' is what was typed, or null. */
    async lookalike(field, typed, id) {
      const signatureOf = field === 'phone' ? phoneSignature : nameSignature;
      const signature = signatureOf(typed);
      const { clients } = await search.find(signature, {
        includeArchived: true,
        limit: signature ? LOOKALIKES_READ : 0,
      });
      return (
        clients.find(
          other => other.id !== id && signatureOf(other[field]) === signature,
        ) ?? null
      );
    },

    /** The clients who owe most, how many owe in all, and the `amount`. */
    async owing(limit) {
      const serials = await db.read(sql => selectOwingSerials(sql, limit));
      return {
        ...(await db.read(sumOwing)),
        clients: await search.rowsFor(serials),
      };
    },

    /** How many coming sessions a new default fee could be given to. */
    countToReprice: (id, fee) =>
      db.read(
        async sql =>
          (await upcomingAtOtherFee(sql, id, fee, device.clock.now())).length,
      ),

    add: (fields, { draftId } = {}) =>
      changes.commit(
        async (sql, now) => {
          const client = newClient(device, fields, now);
          await insertClients(sql, [client]);
          return selectClient(sql, client.id);
        },
        { draftId, saved: search.put },
      ),

    edit: (id, fields, { draftId, reprice } = {}) =>
      changes.commit(
        async (sql, updatedAt) => {
          if (reprice) {
            const fee = fields.defaultFee;
            for (const session of await upcomingAtOtherFee(
              sql,
              id,
              fee,
              updatedAt,
            )) {
              await updateRow(sql, 'sessions', session.id, { fee, updatedAt });
            }
            await resettle(sql, id);
          }
          return updateClient(sql, id, { ...fields, updatedAt });
        },
        { draftId, saved: search.put },
      ),

    setArchived: (id, archived) =>
      changes.commit((sql, now) => updateArchived(sql, id, archived, now), {
        saved: search.put,
      }),

    remove: id =>
      cabinet.sweepAfter(() =>
        changes.commit(sql => deleteRow(sql, 'clients', id), {
          saved: search.remove,
        }),
      ),
  };
}
