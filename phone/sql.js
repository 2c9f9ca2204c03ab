import { Failure } from '../src/ports/Failure';
import { locate } from './files';

export const createSql = ({ sqlite, fs }) => ({
  async open(path, key) {
    // A build without SQLCipher ignores the key and writes plain text.
    if (!sqlite.isSQLCipher()) {
      throw new Failure('notEncrypted');
    }
    const [, location, name] = /(.*)\/(.*)/.exec(locate(fs, path));
    const db = sqlite.open({ location, name, encryptionKey: `x'${key}'` });
    const execute = async (statement, params) =>
      (await db.execute(statement, params)).rows;
    const [status] = await execute('PRAGMA cipher_status');
    if (Number(status?.cipher_status) !== 1) {
      db.close();
      throw new Failure('notEncrypted');
    }
    return { execute, close: async () => db.close() };
  },
});
