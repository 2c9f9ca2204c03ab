import { createHash } from 'node:crypto';

const sha256 = bytes => createHash('sha256').update(bytes).digest();
const BLOCK = 4 * 2 ** 20;

const contentHash = bytes =>
  sha256(
    Buffer.concat(
      Array.from({ length: Math.ceil(bytes.length / BLOCK) }, (_, i) =>
        sha256(bytes.subarray(i * BLOCK, (i + 1) * BLOCK)),
      ),
    ),
  ).toString('hex');

const refuse = (summary, more) =>
  Response.json(
    {
      error_summary: `${summary}/..`,
      error: { '.tag': summary.split('/')[0], ...more },
    },
    { status: 409 },
  );

/**
 * Dropbox's HTTP API and react-native-app-auth, as their documents describe them.
 * `trouble[route]` queues what goes wrong: a status, 'lost', 'hang', 'short' or 'expire'.
 */
export function createFakeDropbox() {
  const files = new Map();
  const sessions = [];
  const fake = { files, faults: {}, trouble: {}, calls: [], token: 0 };
  const describe = ([name, { id, bytes }]) => ({
    '.tag': 'file',
    name: name.slice(1),
    id,
    size: bytes.length,
    content_hash: contentHash(bytes),
  });
  const withId = id => [...files].find(([, file]) => file.id === id);

  function page(from) {
    const entries = [
      { '.tag': 'folder', name: 'Holiday', id: 'id:folder' },
      ...[...files].map(describe),
    ];
    return {
      entries: entries.slice(from, from + 2),
      cursor: String(from + 2),
      has_more: from + 2 < entries.length,
    };
  }

  const routes = {
    'api/files/list_folder': ({ path }) =>
      path === '' ? page(0) : refuse('path/not_found'),
    'api/files/list_folder/continue': ({ cursor }) => page(Number(cursor)),
    'api/users/get_space_usage': () => ({
      used: fake.faults.driveFull ? 2e9 : 0,
      allocation: { '.tag': 'individual', allocated: 2e9 },
    }),
    'api/auth/token/revoke': () => (fake.faults.tokenExpired = true) && null,
    'api/files/delete_v2': ({ path }) =>
      withId(path)
        ? { metadata: files.delete(withId(path)[0]) }
        : refuse('path_lookup/not_found'),
    'api/files/move_v2'({ from_path: from, to_path: to }) {
      if (!files.has(from)) {
        return refuse('from_lookup/not_found');
      }
      files.set(to, files.get(from)).delete(from);
      return { metadata: describe([to, files.get(to)]) };
    },
    'content/files/upload_session/start': (_, body) => ({
      session_id: String(sessions.push(body) - 1),
    }),
    'content/files/upload_session/append_v2'(
      { cursor: { session_id: id, offset } },
      body,
    ) {
      if (offset !== sessions[id].length) {
        return refuse('incorrect_offset', {
          correct_offset: sessions[id].length,
        });
      }
      sessions[id] = Buffer.concat([
        sessions[id],
        fake.faults.garbles ? body.reverse() : body,
      ]);
      return null;
    },
    'content/files/upload_session/finish'({
      cursor: { session_id: id },
      commit,
    }) {
      if (!sessions[id] || fake.faults.fillsUp) {
        return refuse(
          sessions[id] ? 'path/insufficient_space' : 'lookup_failed/closed',
        );
      }
      files.set(commit.path, { id: `id:${id}`, bytes: sessions[id] });
      sessions[id] = null;
      return describe([commit.path, files.get(commit.path)]);
    },
    'content/files/download'({ path }, _, { Range }, trouble) {
      const [from, to] = Range.match(/\d+/g).map(Number);
      return withId(path)
        ? new Response(
            withId(path)[1].bytes.subarray(
              from,
              trouble === 'short' ? to : to + 1,
            ),
            { status: 206 },
          )
        : refuse('path/not_found');
    },
  };

  fake.fetch = async (url, { method, headers, body, signal }) => {
    const [, host, route] =
      /^https:\/\/(api|content)\.dropboxapi\.com\/2\/(.*)/.exec(url);
    const trouble =
      fake.faults.uploadInterrupted && route === 'files/move_v2'
        ? 503
        : fake.trouble[route]?.shift();
    const type =
      body === undefined
        ? undefined
        : `application/${host === 'api' ? 'json' : 'octet-stream'}`;
    fake.calls.push(route);
    fake.token += trouble === 'expire' ? 1 : 0;
    if (trouble === 'hang') {
      await new Promise((_, reject) =>
        signal.addEventListener('abort', reject),
      );
    }
    if (
      fake.faults.tokenExpired ||
      headers.Authorization !== `Bearer ${fake.token}`
    ) {
      return Response.json(
        { error_summary: 'expired_access_token/' },
        { status: 401 },
      );
    }
    if (
      typeof trouble === 'number' ||
      method !== 'POST' ||
      headers['Content-Type'] !== type
    ) {
      return new Response('', {
        status: trouble ?? 400,
        headers: trouble === 429 ? { 'Retry-After': '7' } : {},
      });
    }
    const argument = JSON.parse(
      (host === 'api' ? body : headers['Dropbox-API-Arg']) ?? 'null',
    );
    const answer = routes[`${host}/${route}`](
      argument,
      body && Buffer.from(body),
      headers,
      trouble,
    );
    if (trouble === 'lost') {
      throw new TypeError('Network request failed');
    }
    return answer instanceof Response ? answer : Response.json(answer);
  };

  fake.appAuth = {
    async authorize({ usePKCE, clientSecret, additionalParameters }) {
      if (fake.faults.signIn || !usePKCE || clientSecret) {
        throw Object.assign(new Error(), fake.faults.signIn);
      }
      return {
        refreshToken:
          additionalParameters.token_access_type === 'offline' ? 'grant' : '',
      };
    },
    async refresh(_, { refreshToken }) {
      if (fake.faults.tokenExpired || refreshToken !== 'grant') {
        throw Object.assign(new Error(), { code: 'invalid_grant' });
      }
      return { accessToken: String(fake.token) };
    },
  };

  return fake;
}
