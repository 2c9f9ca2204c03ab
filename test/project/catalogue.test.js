import { readFileSync, readdirSync } from 'node:fs';
import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { i18n, t } from '../../src/i18n';
import { en } from '../../src/i18n/en';
import { dark, light, tones } from '../../src/theme/palettes';

const code = ['src', 'phone']
  .flatMap(folder =>
    readdirSync(folder, { recursive: true }).map(path => `${folder}/${path}`),
  )
  .filter(path => path.endsWith('.js') && !/i18n.en/.test(path))
  .map(path => readFileSync(path, 'utf8'))
  .join('\n');

const found = pattern => [...code.matchAll(pattern)].map(match => match[1]);

const keysOf = (words, prefix = '') =>
  Object.entries(words).flatMap(([name, value]) =>
    typeof value === 'string'
      ? prefix + name
      : keysOf(value, `${prefix}${name}.`),
  );

test('every key and failure that the code names is in the catalogue', () => {
  const failures = found(/new Failure\('(\w+)'/g).filter(
    name => !['cancelled', 'locked'].includes(name) && !en.lock.trouble[name],
  );
  const keys = [
    ...found(/\bt\(\s*'([\w.]+)'/g),
    ...failures.map(name => `failure.${name}`),
  ];
  expect(keys.length).toBeGreaterThan(200);
  expect(keys.filter(key => !i18n.exists(key, { count: 2 }))).toEqual([]);
});

test('the catalogue holds no key whose name the code never mentions', () => {
  const words = new Set(code.match(/\w+/g));
  expect(
    keysOf(en).filter(key => !words.has(key.replace(/.*\.|_\w+$/g, ''))),
  ).toEqual([]);
});

test('users’ text is never read as a template', () => {
  const name = '$t(about.name) {{count}} $& <b>';
  expect(t('clients.call', { name })).toBe(`Call ${name}`);
  expect(t('attachments.removeNamed', { fileName: '{{fileName}}' })).toBe(
    'Remove {{fileName}}',
  );
});

test('every icon that the code names exists', () => {
  expect(
    found(/\bicon(?:=|: )['"]([\w-]+)['"]/g).filter(name => !glyphs[name]),
  ).toEqual([]);
});

function luminance(colour) {
  const linear = [1, 3, 5]
    .map(at => parseInt(colour.slice(at, at + 2), 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * linear[0] + 0.7152 * linear[1] + 0.0722 * linear[2] + 0.05;
}

test.each(Object.entries(tones))(
  'the %s tone has a contrast of 4.5 in light and dark',
  (_, { ink, ground }) => {
    for (const palette of [light, dark]) {
      const ratio = luminance(palette[ink]) / luminance(palette[ground]);
      expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(4.5);
    }
  },
);
