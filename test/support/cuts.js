const SALT_BYTES = 16;

/**
 * Runs `act` again and again from the present state, killing the app after 0, 1,
 * 2… changes to the disk until it gets through. After each relaunch, `check` is
 * told whether `act` had reported success. Returns the number of cuts.
 */
export async function cutAtEveryWrite(
  phone,
  { act, check, relaunch = phone.launch, prepare = phone.launch },
) {
  await phone.quit();
  const rewind = phone.snapshot();
  for (let allowed = 0; ; allowed++) {
    rewind();
    await prepare();
    let changes = 0;
    phone.faults.beforeChange = ({ kind, path, offset, length }) => {
      if (changes++ < allowed) {
        return;
      }
      // Every other cut also tears the write that it interrupts. The salt is the
      // same before and after, so no tear can change it.
      if (
        changes === allowed + 1 &&
        allowed % 2 &&
        kind === 'write' &&
        phone.disk.files.has(path)
      ) {
        phone.disk
          .read(path, offset, length / 2)
          .fill(0xa5, offset === 0 ? SALT_BYTES : 0);
      }
      throw new Error('Power cut');
    };
    const [{ status }] = await Promise.allSettled([act()]);
    const wasCut = changes > allowed;
    await phone.kill();
    await relaunch();
    await check(status === 'fulfilled');
    await phone.quit();
    if (!wasCut) {
      return allowed;
    }
  }
}
