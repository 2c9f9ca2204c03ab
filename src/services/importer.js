import { insertClients, selectIdentities } from '../db/clients';
import { Failure } from '../ports/Failure';
import { dayOf } from '../rules/days';
import { MAX_IMPORT_BYTES, readInSteps } from '../rules/import';
import { createRoll } from '../rules/namesakes';
import { newClient } from './clients';
import { createPace } from './pace';

const CLIENTS_PER_STEP = 100;

function decode(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new Failure('importNotUtf8', { cause });
  }
}

export function createImporter({ db, device, changes, search, scratch, jobs }) {
  return {
    /** The chosen file as `{ name, text }`, or null for no choice. */
    async pickFile() {
      const pick = scratch.pick('file', { maxBytes: MAX_IMPORT_BYTES });
      try {
        const picked = await pick.file;
        if (!picked) {
          return null;
        }
        return {
          name: picked.name,
          text: decode(
            await device.files.read(picked.path, 0, picked.sizeBytes),
          ),
        };
      } catch (error) {
        throw error.code === 'tooLarge' ? new Failure('importTooLarge') : error;
      } finally {
        await scratch.settle(pick);
      }
    },

    /** The file as read, with its clients parted into `fresh` and already `known`. */
    preview: (text, options, controls) =>
      jobs.run(async ({ pace, onProgress }) => {
        const steps = readInSteps(text, {
          ...options,
          today: dayOf(device.clock.now()),
        });
        let step;
        while (!(step = steps.next()).done) {
          onProgress?.({ done: step.value, total: 1 });
          await pace();
        }
        const { clients, ...read } = step.value;
        const preview = { ...read, fresh: [], known: [] };
        const roll = createRoll();
        for (const person of await db.read(selectIdentities)) {
          roll.enter(person);
          await pace();
        }
        for (const client of clients) {
          preview[roll.enter(client) ? 'known' : 'fresh'].push(client);
          await pace();
        }
        return preview;
      }, controls),

    /** All or none. Like any write, it finishes before a lock closes the database. */
    add: (clients, { signal, onProgress } = {}) =>
      changes.commit(
        async (sql, now) => {
          const pace = createPace(device, signal);
          for (let done = 0; done < clients.length; done += CLIENTS_PER_STEP) {
            onProgress?.({ done, total: clients.length });
            await pace();
            const batch = clients.slice(done, done + CLIENTS_PER_STEP);
            await insertClients(
              sql,
              batch.map(fields => newClient(device, fields, now)),
            );
          }
        },
        { saved: search.reload },
      ),
  };
}
