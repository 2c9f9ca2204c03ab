import { insertClients } from '../../src/db/clients';
import { resettle } from '../../src/db/ledger';
import { insertRows } from '../../src/db/rows';
import { updateSettings } from '../../src/db/settings';
import { openVault } from '../../src/services/lock/vault';
import { samplePractice } from './sample';

/** `sample`, `large` (20,000 clients), `<n>-clients` or `<n>-years`. */
async function invent(device, name, seed) {
  const [, count, unit] =
    /^(\d+)-(clients|years)$/.exec(name === 'large' ? '20000-clients' : name) ??
    [];
  if (!unit) {
    return samplePractice(device);
  }
  const { crowd, longPractice } = await import('./large');
  return (unit === 'clients' ? crowd : longPractice)(
    device,
    seed,
    Number(count),
  );
}

/** Fills a phone that has no records yet with an invented practice. */
export async function furnish(device, name, seed) {
  const { clients, sessions, payments, caseEntries } = await invent(
    device,
    name,
    seed,
  );
  const paid = new Map(
    payments.map(({ sessionId, amount }) => [sessionId, amount]),
  );
  // In date order, as a real diary is written.
  const byDate = rows => rows.sort((a, b) => a.createdAt - b.createdAt);
  const { db } = await openVault(device);
  await db.write(async sql => {
    await sql.run('PRAGMA cache_size = -400000');
    await insertClients(sql, clients);
    await insertRows(
      sql,
      'sessions',
      byDate(sessions).map(session => ({
        ...session,
        paid: paid.get(session.id) ?? 0,
      })),
    );
    await insertRows(sql, 'payments', byDate(payments));
    await insertRows(sql, 'caseEntries', byDate(caseEntries));
    for (const clientId of new Set(sessions.map(session => session.clientId))) {
      await resettle(sql, clientId);
    }
    await updateSettings(sql, {
      practitionerDetails:
        'Dr Imogen Sayle\nClinical psychologist\n4 Weaver’s Yard, York · 01632 960118',
    });
  });
  await db.close();
}
