import { unlockedPhone } from './phone';

export const PIN = '135790';

/** A new phone on this drive; with `secrets`, ready to back up. */
export async function connectedPhone(backupStore, secrets) {
  const phone = await unlockedPhone({ backupStore });
  await phone.practice.backup.connect();
  if (secrets) {
    await phone.practice.backup.protect(secrets);
  }
  return phone;
}

/** Restores the backup at `place` in the list, then locks and unlocks as the screen does. */
export async function restore(
  phone,
  { place = 0, pin = PIN, code, ...controls } = {},
) {
  const { backup } = phone.practice;
  await backup.restore(
    await backup.unlock((await backup.list())[place], { pin, code }),
    controls,
  );
  await phone.restart();
}
