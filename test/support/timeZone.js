// Jest's process.env is a copy, and only the real one moves the clocks.
const { env } = process.getBuiltinModule('process');
const original = env.TZ;

export function travelTo(timeZone) {
  env.TZ = timeZone;
}

afterEach(() => (original ? travelTo(original) : delete env.TZ));
