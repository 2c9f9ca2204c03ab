import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { create } from '@cantoo/fontkit';
import xcode from 'xcode';
import { version } from '../../package.json';
import pdfFonts from '../../src/assets/pdfFonts.json';
import { faces } from '../../src/theme/type';

const text = path => readFileSync(path, 'utf8');
const unquoted = value => value.replace(/"/g, '');
const project = xcode
  .project('ios/Alcove.xcodeproj/project.pbxproj')
  .parseSync();
const paths = Object.values(project.pbxFileReferenceSection())
  .map(({ path = '' }) => `ios/${unquoted(path)}`)
  .filter(path => /^ios\/(Alcove\/|\.\.)/.test(path));
const builtIn = phase =>
  phase.files.map(({ comment }) => comment.replace(/ in \w+$/, ''));

test('the Xcode project holds every file in its folder, and names none that is missing', () => {
  expect(paths).toEqual(
    expect.arrayContaining(
      readdirSync('ios/Alcove').map(name => `ios/Alcove/${name}`),
    ),
  );
  expect(paths.filter(path => !existsSync(path))).toEqual([]);
  expect(builtIn(project.pbxSourcesBuildPhaseObj())).toEqual([
    'AppDelegate.swift',
    'SceneDelegate.swift',
  ]);
  expect(project.getBuildProperty('MARKETING_VERSION')).toBe(version);
});

test('iOS bundles the PDF fonts, and registers the faces that the theme names', () => {
  const inter = paths.filter(path => /Inter_/.test(path));
  expect(builtIn(project.pbxResourcesBuildPhaseObj())).toEqual(
    expect.arrayContaining(
      [...Object.values(pdfFonts), ...inter].map(path => basename(path)),
    ),
  );
  expect(inter.map(path => create(readFileSync(path)).postscriptName)).toEqual(
    Object.values(faces),
  );
  expect(text('ios/Alcove/Info.plist').match(/\w+\.ttf/g)).toEqual([
    ...inter.map(path => basename(path)),
    'MaterialDesignIcons.ttf',
  ]);
});

test('both shells answer the scheme that sign-in returns to', () => {
  const [, scheme] = /redirectUrl: '(.+):\/\//.exec(
    text('phone/dropbox/index.js'),
  );
  expect(text('ios/Alcove/Info.plist')).toContain(`<string>${scheme}</string>`);
  expect(text('android/app/build.gradle')).toContain(
    `["appAuthRedirectScheme"] = "${scheme}"`,
  );
});

test('react-native-fs is patched, without which iOS cannot read part of a file', () => {
  expect(text('node_modules/react-native-fs/RNFSManager.m')).toContain(
    'length: (NSInteger)length',
  );
});
