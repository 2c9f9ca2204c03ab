import { Failure } from '../../src/ports/Failure';

const TRIES = 4;
const TIMEOUT_MS = { plain: 30_000, content: 180_000 };
const LONGEST_PAUSE_S = 60;

const inAscii = json =>
  json.replace(
    /[^ -~]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

function requestFor(route, argument, { bytes, range }) {
  const json = JSON.stringify(argument);
  if (!bytes && !range) {
    return {
      url: `https://api.dropboxapi.com/2/${route}`,
      headers: json && { 'Content-Type': 'application/json' },
      body: json,
    };
  }
  const kind = range
    ? { Range: `bytes=${range.offset}-${range.offset + range.length - 1}` }
    : { 'Content-Type': 'application/octet-stream' };
  return {
    url: `https://content.dropboxapi.com/2/${route}`,
    headers: { ...kind, 'Dropbox-API-Arg': inAscii(json) },
    body: bytes,
  };
}

/**
 * Gives `call(route, argument, { bytes, range, signal })`, which answers with
 * `{ result }` or Dropbox's own `{ refusal, error }`, after a few tries at most.
 */
export function createCaller({ fetch, renew, schedule = setTimeout }) {
  let token = null;

  /** Runs `work(signal)`, aborting it after `ms` or when the user cancels. */
  async function within(ms, cancel, work) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = schedule(abort, ms);
    cancel?.addEventListener('abort', abort);
    try {
      return await work(controller.signal);
    } finally {
      clearTimeout(timer);
      cancel?.removeEventListener('abort', abort);
    }
  }

  async function send({ url, headers, body }, range, signal) {
    const response = await fetch(url, {
      method: 'POST',
      headers: { ...headers, Authorization: `Bearer ${token}` },
      body,
      signal,
    });
    if (response.status === 409) {
      const { error_summary: refusal, error } = await response.json();
      return { answer: { refusal, error } };
    }
    if (!response.ok) {
      return {
        status: response.status,
        pause: Number(response.headers.get('Retry-After')),
      };
    }
    const result = range
      ? new Uint8Array(await response.arrayBuffer())
      : await response.json();
    return range && result.length !== range.length
      ? {}
      : { answer: { result } };
  }

  return async function call(route, argument, { signal, ...content } = {}) {
    const request = requestFor(route, argument, content);
    const timeout =
      content.bytes || content.range ? TIMEOUT_MS.content : TIMEOUT_MS.plain;
    for (let tries = 1; !signal?.aborted; tries++) {
      const isFresh = token === null;
      token = token ?? (await renew());
      // No status means that the request was lost, cut short or timed out.
      const { answer, status, pause } = await within(timeout, signal, limit =>
        send(request, content.range, limit),
      ).catch(() => ({}));
      if (answer) {
        return answer;
      }
      if (status === 401) {
        token = null;
        if (isFresh) {
          throw new Failure('driveSignedOut');
        }
      } else if (tries >= TRIES || (status < 500 && status !== 429)) {
        throw new Failure('driveFailed');
      } else if (!signal?.aborted) {
        const seconds = Math.min(
          pause || 2 ** tries * (0.25 + Math.random() / 2),
          LONGEST_PAUSE_S,
        );
        await within(
          seconds * 1000,
          signal,
          over =>
            new Promise(resolve => over.addEventListener('abort', resolve)),
        );
      }
    }
    throw new Failure('cancelled');
  };
}
