import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

const ROOT = join(__dirname, '..');
// A copy, because prebuild rewrites package.json and any native projects that are already there.
const copy = mkdtempSync(join(tmpdir(), 'weekboard-prebuild-'));
const read = (file: string) => readFileSync(join(copy, file), 'utf8');

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'config/plugins'])
    cpSync(join(ROOT, name), join(copy, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
  execFileSync(process.execPath, [join(ROOT, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_GIT_STATUS: '1', CI: '1' },
  });
}, 180_000);
afterAll(() => rmSync(copy, { recursive: true }));

test('the iOS project has the scene life cycle, the return link and its reason for the local network', () => {
  const plist = read('ios/Weekboard/Info.plist').replace(/>\s+</g, '><');
  expect(plist).toContain('<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>');
  expect(read('ios/Weekboard/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  expect(plist).toContain('<key>CFBundleURLSchemes</key><array><string>weekboard</string>');
  expect(plist).toContain('<key>NSLocalNetworkUsageDescription</key><string>Weekboard syncs');
  expect(read('ios/Weekboard/Supporting/es.lproj/InfoPlist.strings')).toContain('Weekboard sincroniza');
  expect(plist).toContain('<key>UIUserInterfaceStyle</key><string>Light</string>');
  expect(plist).not.toContain('NSFaceIDUsageDescription');
});

test('the Android project lets no backup or transfer copy the queue', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  const [, name] = /android:dataExtractionRules="@xml\/(\w+)"/.exec(manifest)!;
  const rules = read(`node_modules/expo-secure-store/android/src/main/res/xml/${name}.xml`);
  const [transfer] = /<device-transfer>.*<\/device-transfer>/s.exec(rules)!;
  // Once a rule includes something, all else is left out. AsyncStorage lies in the domain `database`.
  expect(transfer.match(/<include [^>]+>/g)).toEqual(['<include domain="sharedpref" path="."/>']);
});

test('the Android project has the return link, light pickers and room for a large plan', () => {
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain('<data android:scheme="weekboard"/>');
  expect(read('android/app/src/main/res/values/strings.xml')).toMatch(
    /expo_system_ui_user_interface_style[^>]*>light</,
  );
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=512');
});
