import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

/** Reads the projects that `expo prebuild` writes, in a temporary copy of the app. Nothing is compiled. */

const ROOT = join(import.meta.dirname, '..');
const APP = join(ROOT, 'apps/mobile');
const HOST = 'obt.example.org';
const LIBRARY_MANIFEST = 'src/main/AndroidManifest.xml';

/** What androidx.work, .biometric and .media3 are known to ask for. Only Gradle fetches their manifests. */
const FROM_MAVEN = [
  'ACCESS_NETWORK_STATE',
  'FOREGROUND_SERVICE',
  'RECEIVE_BOOT_COMPLETED',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WAKE_LOCK',
];

let copy, manifest, application, info;

async function expo(command, args, cwd, settings = {}) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', OBT_LINK_HOST: '', ...settings };
  const script = join(ROOT, 'node_modules/expo/bin', command);
  return (await promisify(execFile)(process.execPath, [script, ...args], { cwd, env })).stdout;
}
const generated = (path) => readFileSync(join(copy, path), 'utf8');
const readXml = (path) => XML.readXMLAsync({ path });
const readPlist = (path) => (plist.default ?? plist).parse(generated(path));
const attributes = (elements = []) =>
  elements.map(({ $ }) => Object.fromEntries(Object.entries($).map(([key, value]) => [key.split(':').at(-1), value])));
const permissionsOf = (manifest) =>
  attributes(manifest['uses-permission']).map(({ name, node }) => ({
    name: name.replace('android.permission.', ''),
    isBlocked: node === 'remove',
  }));

async function libraryManifests() {
  const linked = async (command) => JSON.parse(await expo('autolinking', [command, '-p', 'android', '--json'], APP));
  const [{ modules }, { dependencies }] = await Promise.all([linked('resolve'), linked('react-native-config')]);
  const paths = [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => join(sourceDir, LIBRARY_MANIFEST))
    .filter(existsSync);
  return Promise.all(paths.map(async (path) => (await readXml(path)).manifest));
}

beforeAll(async () => {
  copy = mkdtempSync(join(tmpdir(), 'obt-'));
  for (const name of ['app.config.js', 'app.json', 'assets', 'package.json', 'plugins'])
    cpSync(join(APP, name), join(copy, name), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
  await expo('cli', ['prebuild', '--no-install'], copy, { OBT_LINK_HOST: HOST });
  ({ manifest } = await readXml(join(copy, 'android/app', LIBRARY_MANIFEST)));
  [application] = manifest.application;
  info = readPlist('ios/RiverStones/Info.plist');
}, 120_000);

afterAll(() => rmSync(copy, { recursive: true }));

describe('Android', () => {
  test('with its libraries merged in, the app asks for these permissions alone', async () => {
    const all = [manifest, ...(await libraryManifests())].flatMap(permissionsOf);
    const blocked = all.filter(({ isBlocked }) => isBlocked).map(({ name }) => name);
    const asked = new Set([...all.map(({ name }) => name), ...FROM_MAVEN].filter((name) => !blocked.includes(name)));
    expect([...asked].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'WAKE_LOCK',
    ]);
    // Shows that the libraries were read: only expo-network's manifest asks for it.
    expect(all).toContainEqual({ name: 'ACCESS_WIFI_STATE', isBlocked: false });
  });

  test('it needs no camera and starts no service of its own', () => {
    expect(attributes(manifest['uses-feature'])).toEqual([
      { name: 'android.hardware.camera', required: 'false' },
      { name: 'android.hardware.camera.autofocus', required: 'false' },
    ]);
    expect(attributes(application.service).filter(({ node }) => node !== 'remove')).toEqual([]);
  });

  test('the QR reader is left no way to report its use to Google', () => {
    expect(attributes(application.service)).toContainEqual({
      name: 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      node: 'remove',
    });
    expect(manifest.$).toHaveProperty('xmlns:tools');
  });

  test('nothing goes to a backup or to a new phone', async () => {
    expect(attributes([application])).toMatchObject([
      { allowBackup: 'false', dataExtractionRules: '@xml/data_extraction_rules' },
    ]);
    const rules = await readXml(join(copy, 'android/app/src/main/res/xml/data_extraction_rules.xml'));
    const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      $: { domain, path: '.' },
    }));
    expect(rules).toEqual({
      'data-extraction-rules': { 'cloud-backup': [{ exclude }], 'device-transfer': [{ exclude }] },
    });
  });

  test('it may reach a laptop over plain HTTP', () => {
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
    expect(application.$).not.toHaveProperty('android:networkSecurityConfig');
  });

  test('links and carry files open the one running app, and no web page can hand it a file', () => {
    const [activity] = application.activity;
    const filters = activity['intent-filter']
      .filter(({ action }) => attributes(action)[0].name === 'android.intent.action.VIEW')
      .map(({ $, category, data }) => ({
        ...Object.assign({}, ...attributes(data)),
        from: attributes(category)
          .map(({ name }) => name.split('.').at(-1))
          .sort(),
        autoVerify: $?.['android:autoVerify'],
      }));
    expect(activity.$['android:launchMode']).toBe('singleTask');
    expect(filters).toEqual([
      { scheme: 'obt', from: ['BROWSABLE', 'DEFAULT'] },
      { scheme: 'content', mimeType: 'application/octet-stream', from: ['DEFAULT'] },
      {
        scheme: 'content',
        host: '*',
        mimeType: '*/*',
        pathPattern: '.*\\\\.stones',
        pathSuffix: '.stones',
        from: ['DEFAULT'],
      },
      { scheme: 'https', host: HOST, pathPrefix: '/join/', autoVerify: 'true', from: ['BROWSABLE', 'DEFAULT'] },
    ]);
  });
});

describe('iOS', () => {
  test('it asks for the camera, the local network and the microphone, and plays nothing in the background', () => {
    expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
    ]);
    expect(info.UIBackgroundModes).toEqual(['fetch', 'processing']);
  });

  test('Documents is kept out of backups before the app starts, and out of the Files app', () => {
    expect(generated('ios/RiverStones/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*\.documentDirectory.*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
    );
    expect(info).not.toHaveProperty('UIFileSharingEnabled');
  });

  test('plain HTTP is allowed to private addresses alone', () => {
    const allowed = { NSExceptionAllowsInsecureHTTPLoads: true };
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: {
        '10.0.0.0/8': allowed,
        '172.16.0.0/12': allowed,
        '192.168.0.0/16': allowed,
        '169.254.0.0/16': allowed,
      },
    });
  });

  test('links open the app, and a carry file reaches it as a copy', () => {
    const [type] = info.UTExportedTypeDeclarations;
    expect(type.UTTypeTagSpecification).toEqual({ 'public.filename-extension': ['stones'] });
    expect(info.CFBundleDocumentTypes).toMatchObject([
      { LSItemContentTypes: [type.UTTypeIdentifier], LSHandlerRank: 'Owner' },
    ]);
    expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('obt');
    expect(readPlist('ios/RiverStones/RiverStones.entitlements')).toEqual({
      'com.apple.developer.associated-domains': [`applinks:${HOST}`],
    });
  });
});

test("the layout may run from the right, and no start resets it to the device's direction", () => {
  expect(application.$['android:supportsRtl']).toBe('true');
  for (const path of ['android/app/src/main/res/values/strings.xml', 'ios/RiverStones/Info.plist'])
    expect(generated(path)).not.toMatch(/ExpoLocalization_(supports|forces)RTL/);
});

test('a build for no named server claims no web address', async () => {
  const { android, ios } = JSON.parse(await expo('cli', ['config', '--json'], copy));
  expect(android.intentFilters.map(({ data }) => data[0].scheme)).toEqual(['content', 'content']);
  expect(ios).not.toHaveProperty('associatedDomains');
});
