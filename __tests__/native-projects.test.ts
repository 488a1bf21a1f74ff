import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from '@jest/globals';
import app from '../app.json';

const ANDROID_CODE = 'android/app/src/main/java/com/margenfox/app';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ANDROID_BUILD = 'android/app/build.gradle';
const IOS_DELEGATE = 'ios/Margenfox/AppDelegate.swift';
const IOS_INFO = 'ios/Margenfox/Info.plist';
const IOS_PROJECT = 'ios/Margenfox.xcodeproj/project.pbxproj';

/** Throws on no match, so that two empty results cannot pass as agreement. */
function valuesIn(file: string, pattern: RegExp): string[] {
  const content = readFileSync(path.join(__dirname, '..', file), 'utf8');
  const values = [...content.matchAll(pattern)].flatMap(match =>
    match.slice(1),
  );
  if (values.length === 0) {
    throw new Error(`Nothing in ${file} matches ${pattern}.`);
  }
  return [...new Set(values)].sort();
}

describe('both native projects', () => {
  test('start the component that app.json names', () => {
    const android = valuesIn(
      `${ANDROID_CODE}/MainActivity.kt`,
      /getMainComponentName\(\): String = "(.+)"/g,
    );
    const ios = valuesIn(IOS_DELEGATE, /withModuleName: "(.+)"/g);

    expect(android).toEqual([app.name]);
    expect(ios).toEqual([app.name]);
  });

  test('show the display name from app.json', () => {
    const android = valuesIn(
      `${ANDROID_RESOURCES}/values/strings.xml`,
      /"app_name">(.+)</g,
    );
    const ios = valuesIn(
      IOS_INFO,
      /CFBundleDisplayName<\/key>\s*<string>(.+)</g,
    );

    expect(android).toEqual([app.displayName]);
    expect(ios).toEqual([app.displayName]);
  });

  test('carry the same version', () => {
    const android = valuesIn(ANDROID_BUILD, /versionName "(.+)"/g);
    const ios = valuesIn(IOS_PROJECT, /MARKETING_VERSION = (.+);/g);

    expect(android).toEqual(ios);
  });

  test('ask Metro for the dev entry', () => {
    const android = valuesIn(
      `${ANDROID_CODE}/MainApplication.kt`,
      /jsMainModulePath = "(.+)"/g,
    );
    const ios = valuesIn(IOS_DELEGATE, /forBundleRoot: "(.+)"/g);

    expect(android).toEqual(['dev/app/phone']);
    expect(ios).toEqual(['dev/app/phone']);
  });

  test('offer German and English', () => {
    const android = valuesIn(
      `${ANDROID_RESOURCES}/xml/locale_config.xml`,
      /<locale android:name="(.+)"/g,
    );
    const ios = valuesIn(IOS_PROJECT, /(\w+)\.lproj\/InfoPlist\.strings/g);

    expect(android).toEqual(['de', 'en']);
    expect(ios).toEqual(['de', 'en']);
  });
});

describe('the iOS project', () => {
  test.each(['de', 'en'])('has every usage text in %s', language => {
    const declared = valuesIn(IOS_INFO, /<key>(\w+UsageDescription)</g);
    const translated = valuesIn(
      `ios/Margenfox/${language}.lproj/InfoPlist.strings`,
      /^"(\w+UsageDescription)" = ".+";$/gm,
    );

    expect(translated).toEqual(declared);
  });
});

describe('the Android project', () => {
  test('keeps its data out of backups', () => {
    const allowBackup = valuesIn(ANDROID_MANIFEST, /allowBackup="(\w+)"/g);

    expect(allowBackup).toEqual(['false']);
  });

  test('signs only debug builds with the debug key', () => {
    const blocks = valuesIn(
      ANDROID_BUILD,
      /(\S+) \{[^{]*signingConfigs\.debug/g,
    );

    expect(blocks).toEqual(['debug']);
  });
});
