import { createAttachments } from './attachments';
import { createCabinet } from './attachments/cabinet';
import { createBackup } from './backup';
import { createChanges } from './changes';
import { createClients } from './clients';
import { createDiary } from './diary';
import { createDrafts } from './drafts';
import { createEntries } from './entries';
import { createImporter } from './importer';
import { createJobs } from './jobs';
import { createPayments } from './payments';
import { createExports } from './pdf';
import { createSearch } from './search';
import { createSessions } from './sessions';
import { createSettings } from './settings';

/** Everything that an unlocked app can do, over one open database. */
export async function openPractice(given) {
  const { db, device } = given;
  const parts = { ...given, jobs: createJobs(device) };
  parts.drafts = createDrafts(parts);
  parts.changes = createChanges(parts);
  parts.settings = createSettings(parts);
  parts.cabinet = createCabinet(parts);
  parts.search = createSearch(parts);
  const { jobs, drafts, changes, settings, cabinet, search } = parts;

  try {
    await settings.load();
  } catch (error) {
    await db.close();
    throw error;
  }
  search.reload();
  jobs.run(cabinet.sweep);

  return {
    onChange: changes.subscribe,
    drafts,
    settings,
    search,
    clients: createClients(parts),
    importer: createImporter(parts),
    entries: createEntries(parts),
    diary: createDiary(parts),
    sessions: createSessions(parts),
    payments: createPayments(parts),
    attachments: createAttachments(parts),
    exports: createExports(parts),
    backup: createBackup(parts),

    /** Keeps what was typed, lets writes in flight finish, and forgets the rest. */
    async close() {
      search.drop();
      await Promise.all([drafts.flush(), jobs.stop()]);
      await db.close();
    },
  };
}
