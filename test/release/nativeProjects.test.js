/** Checks the references that otherwise fail only in Xcode or on a device. */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, it } from 'vitest';

const project = readFileSync('app/ios/Soleboard.xcodeproj/project.pbxproj', 'utf8');
const infoPlist = readFileSync('app/ios/Soleboard/Info.plist', 'utf8');
const fontFilenames = readdirSync('app/android/app/src/main/assets/fonts').filter((name) => name.endsWith('.ttf'));

it('has every file that the Xcode project refers to', () => {
  const paths = [...project.matchAll(/ path = "?((?:Soleboard|\.\.)\/[^";]+)/g)].map(([, path]) => path);
  expect(paths.map((path) => basename(path))).toContain('AppDelegate.swift');
  expect(paths.filter((path) => !existsSync(join('app/ios', path)))).toEqual([]);
});

it('builds every iOS source file, resource and font into the app', () => {
  const builtFilenames = [...project.matchAll(/\/\* (\S+) in (?:Sources|Resources) \*\/,/g)].map(([, name]) => name);
  const iosFilenames = readdirSync('app/ios/Soleboard').filter((name) => /\.(swift|storyboard|xc\w+)$/.test(name));
  expect(builtFilenames.sort()).toEqual([...iosFilenames, ...fontFilenames].sort());
});

it.each(fontFilenames)('registers %s with iOS', (filename) => {
  expect(infoPlist).toContain(`<string>${filename}</string>`);
});
