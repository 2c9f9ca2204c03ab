import { createDevice } from '../../phone/device';
import { createFakeLibraries } from './fakeLibraries';

const UUID = '0F8FAD5B-D9CB-469F-A165-70867728950E';
const expectFailure = (work, code) =>
  expect(work).rejects.toMatchObject({ code });

describe.each(['android', 'ios'])('on %s', platform => {
  const isAndroid = platform === 'android';
  let libraries, device;

  beforeEach(async () => {
    libraries = await createFakeLibraries(platform);
    device = createDevice(libraries);
    await device.files.makeFolder('cache/here');
  });

  describe('the lock and the keystore', () => {
    const prompt = () => device.screenLock.prompt({ title: 'Unlock' });

    test('every unlock prompts exactly once, the first too', async () => {
      expect([
        await prompt(),
        await prompt(),
        libraries.keychain.prompts,
      ]).toEqual(['passed', 'passed', 2]);
    });

    test.each([
      ['E_AUTH_CANCELED', 'cancelled'],
      ['E_BIOMETRIC_LOCKOUT', 'failed'],
      ['E_INTERNAL_ERROR', 'failed'],
    ])('%s never lets anyone in', async (code, answer) => {
      for (let round = 0; round < 2; round++) {
        libraries.keychain.answers = [code, code];
        expect(await prompt()).toBe(answer);
        libraries.keychain.answers = [];
        expect(await prompt()).toBe('passed');
      }
    });

    test('removing the screen lock spoils only the disposable item', async () => {
      await device.keystore.write('key', 'secret');
      await prompt();
      libraries.keychain.removeScreenLock();
      expect([
        await prompt(),
        await device.keystore.read('key'),
        libraries.keychain.prompts,
      ]).toEqual(['passed', 'secret', 2]);
      expect(libraries.keychain.items.get('key').accessible).toBe(
        'AccessibleWhenUnlockedThisDeviceOnly',
      );
    });

    test('missing, cancelled and failed reads differ', async () => {
      expect(await device.keystore.read('key')).toBeNull();
      for (const [code, failure] of [
        ['E_AUTH_CANCELED', 'cancelled'],
        ['E_INTERNAL_ERROR', 'keystoreFailed'],
      ]) {
        libraries.keychain.getGenericPassword = () => Promise.reject({ code });
        await expectFailure(device.keystore.read('key'), failure);
      }
    });

    test('settings open even where the security page does not', async () => {
      libraries.Linking.sendIntent.mockRejectedValue(
        new Error('Could not launch Intent'),
      );
      await device.screenLock.openSettings();
      expect(libraries.Linking.openSettings).toHaveBeenCalledTimes(1);
    });
  });

  test.each([{ isSQLCipher: () => false }, { cipherStatus: '0' }])(
    'the database refuses to open unencrypted',
    async fault => {
      Object.assign(libraries.sqlite, fault);
      await expectFailure(
        device.sql.open('data/a.db', 'ab'.repeat(32)),
        'notEncrypted',
      );
    },
  );

  test('files work in ranges, treat absence calmly and stay out of iCloud', async () => {
    const { files } = device;
    await files.makeFolder('data/a');
    await files.append('data/a/b', Uint8Array.of(1, 2));
    await files.append('data/a/b', Uint8Array.of(3, 4));
    expect([
      [...(await files.read('data/a/b', 1, 2))],
      await files.list('data/a'),
    ]).toEqual([[2, 3], ['b']]);
    await expectFailure(files.read('data/a/b', 3, 2), 'storageFailed');
    await files.remove('data/a');
    await files.remove('data/a');
    expect([await files.size('data/a/b'), await files.list('data/a')]).toEqual([
      null,
      [],
    ]);
    expect(libraries.fs.mkdir).toHaveBeenCalledWith('/documents/data/a', {
      NSURLIsExcludedFromBackupKey: true,
    });
    expect(
      (await device.readFont('NotoSansThai_400Regular.ttf')).length,
    ).toBeGreaterThan(10_000);
  });

  test('a write that silently does nothing is a failure', async () => {
    Object.assign(libraries.fs, {
      appendFile: async () => {},
      getFSInfo: async () => ({ freeSpace: 0 }),
    });
    await expectFailure(
      device.files.append('cache/here/a', Uint8Array.of(1)),
      'storageFull',
    );
  });

  describe('pickers', () => {
    const pick = source =>
      device.picker.pick(source, { path: 'cache/here/copy', maxBytes: 10 });
    const put = (...paths) =>
      paths.forEach(path => libraries.disk.write(path, 0, Uint8Array.of(7)));
    const stored = () =>
      [...libraries.disk.files.keys()].filter(path => !path.endsWith('/'));

    test('a photo is moved in, and unreported copies are swept', async () => {
      const copies = isAndroid
        ? [
            '/cache/rn_image_picker_lib_temp_a.jpg',
            '/cache/rn_image_picker_lib_temp_b.jpg',
          ]
        : [`/tmp/${UUID}.jpg`, '/tmp/app.alcove.practice-Inbox/big.pdf'];
      put('/photos/original.jpg', ...copies);
      libraries.imagePicker.launchImageLibrary.mockResolvedValue({
        assets: [
          {
            uri: `file://${copies[0]}`,
            fileName: 'a.jpg',
            originalPath: '/photos/original.jpg',
          },
        ],
      });
      expect(await pick('gallery')).toEqual({ name: 'a.jpg', mimeType: null });
      await device.picker.sweep();
      expect(stored()).toEqual([
        '/photos/original.jpg',
        '/cache/cache/here/copy',
      ]);
    });

    test('a file with no name or size is moved in from its percent-encoded copy', async () => {
      put(`/cache/${UUID}/a b`);
      libraries.documentPicker.pick.mockResolvedValue([
        { uri: 'content://x', name: null, size: null, type: 'text/csv' },
      ]);
      libraries.documentPicker.keepLocalCopy.mockResolvedValue([
        { status: 'success', localUri: `file:///cache/${UUID}/a%20b` },
      ]);
      expect([await pick('file'), stored()]).toEqual([
        { name: null, mimeType: 'text/csv' },
        ['/cache/cache/here/copy'],
      ]);
    });

    test.each([
      [11, 'tooLarge'],
      [5, 'fileUnreadable'],
      [0, 'fileEmpty'],
    ])('an uncopied file of %d bytes is %s', async (size, code) => {
      libraries.documentPicker.pick.mockResolvedValue([
        { uri: 'content://x', size },
      ]);
      libraries.documentPicker.keepLocalCopy.mockResolvedValue([
        { status: 'error', copyError: 'No data' },
      ]);
      await expectFailure(pick('file'), code);
    });

    test('backing out is no error', async () => {
      libraries.imagePicker.launchCamera.mockResolvedValue({ didCancel: true });
      libraries.documentPicker.pick.mockRejectedValue({
        code: 'OPERATION_CANCELED',
      });
      expect([await pick('camera'), await pick('file')]).toEqual([null, null]);
    });

    test('only iOS asks for the camera, and a refusal is reported', async () => {
      libraries.permissions.request.mockResolvedValue('blocked');
      libraries.imagePicker.launchCamera.mockResolvedValue({
        errorCode: 'camera_unavailable',
      });
      await expectFailure(
        pick('camera'),
        isAndroid ? 'noCamera' : 'accessDenied',
      );
    });
  });

  test('the viewer closes when the user is back', async () => {
    const onClose = jest.fn();
    await device.viewer.open('cache/here/a.pdf', { name: 'A', onClose });
    libraries.fileViewer.open.mock.calls[0][1].onDismiss?.();
    expect(onClose).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
    ['background', 'active', 'active'].forEach(libraries.AppState.become);
    expect(onClose).toHaveBeenCalledTimes(1);
    libraries.fileViewer.open.mockRejectedValue(
      new Error('No app associated with this mime type'),
    );
    await expectFailure(device.viewer.open('cache/here/a.xyz', {}), 'noViewer');
  });

  test('a dismissed share sheet is no error', async () => {
    await device.share.open('cache/here/a.pdf', 'application/pdf');
    expect(device.share.answersEarly).toBe(isAndroid);
  });

  test('connectivity makes no call of its own, and Face ID is not leaving', async () => {
    const heard = jest.fn();
    device.lifecycle.onChange(heard);
    device.network.onChange(heard);
    ['inactive', 'background'].forEach(libraries.AppState.become);
    libraries.netInfo.addEventListener.mock.calls[0][0]({ isConnected: false });
    expect(heard.mock.calls).toEqual([['background'], [false]]);
    expect([
      libraries.netInfo.configure.mock.calls[0][0].reachabilityShouldRun(),
      await device.network.isOnline(),
    ]).toEqual([false, true]);
  });
});
