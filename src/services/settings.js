import { selectSettings, updateSettings } from '../db/settings';
import { FOLD_VERSION } from '../search';
import { randomHex } from './ids';

/** The settings that belong to the practice, and so travel in a backup. */
export const preferencesOf = ({
  currency,
  defaultDurationMin,
  lockTimeoutMin,
  practitionerDetails,
}) => ({
  currency,
  defaultDurationMin,
  lockTimeoutMin,
  practitionerDetails,
});

export function createSettings({ db, device, changes }) {
  let current = null;
  const hold = row => {
    current = preferencesOf(row);
  };

  return {
    current: () => current,

    async load() {
      const row = await db.read(selectSettings);
      const first = {
        practiceId: randomHex(device, 8),
        currency: device.locale().currency,
        foldVersion: FOLD_VERSION,
      };
      hold(
        row.practiceId
          ? row
          : await db.write(sql => updateSettings(sql, first)),
      );
    },

    async save(fields, { draftId } = {}) {
      await changes.commit(sql => updateSettings(sql, fields), {
        draftId,
        saved: hold,
      });
    },
  };
}
