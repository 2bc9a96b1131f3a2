import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

import { runExpo } from './expo';

const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];
const IOS_PERMISSIONS = ['NSLocalNetworkUsageDescription'];

// Gradle merges these source sets into a release build; `debug` adds the development tools' own.
const LIBRARY_MANIFESTS = ['android', 'ReactAndroid'].flatMap((folder) =>
  ['main', 'release'].map((sourceSet) => `${folder}/src/${sourceSet}/AndroidManifest.xml`)
);

/** Runs prebuild on a copy in `scratch`, and lists what is wrong with the native projects. */
export async function findPermissionProblems(project: string, scratch: string): Promise<string[]> {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(join(project, name), join(scratch, name), { recursive: true });
  }
  symlinkSync(join(project, 'node_modules'), join(scratch, 'node_modules'), 'junction');
  runExpo(scratch, ['prebuild', '--no-install', '--platform', 'all']);
  return [...(await androidProblems(project, scratch)), ...iosProblems(scratch)];
}

async function androidProblems(project: string, prebuilt: string): Promise<string[]> {
  const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  const app = await readAndroidManifestAsync(
    join(prebuilt, 'android/app/src/main/AndroidManifest.xml')
  );
  const libraries = await Promise.all(libraryManifests(project).map(readAndroidManifestAsync));

  const requests = [app, ...libraries].flatMap(({ manifest }) => [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]);
  const removed = (app.manifest['uses-permission'] ?? [])
    .filter((request) => request.$['tools:node'] === 'remove')
    .map((request) => request.$['android:name']);
  const merged = requests
    .map((request) => request.$['android:name'])
    .filter((name) => !removed.includes(name));

  const problems = compare('Android', merged, ANDROID_PERMISSIONS);
  if (getMainApplicationOrThrow(app).$['android:allowBackup'] !== 'false') {
    problems.push('Android would back the app up to the cloud');
  }
  return problems;
}

function libraryManifests(project: string): string[] {
  const lockfile: { packages: Record<string, unknown> } = JSON.parse(
    readFileSync(join(project, 'package-lock.json'), 'utf8')
  );
  return Object.keys(lockfile.packages)
    .flatMap((folder) => LIBRARY_MANIFESTS.map((path) => join(project, folder, path)))
    .filter((path) => existsSync(path));
}

function iosProblems(prebuilt: string): string[] {
  const permissions = plistKeys(IOSConfig.Paths.getInfoPlistPath(prebuilt)).filter((key) =>
    /UsageDescription$|^UIBackgroundModes$/.test(key)
  );
  const entitlements = IOSConfig.Paths.getAllEntitlementsPaths(prebuilt).flatMap(plistKeys);
  return compare('iOS', [...permissions, ...entitlements], IOS_PERMISSIONS);
}

function plistKeys(path: string): string[] {
  return readFileSync(path, 'utf8').match(/(?<=<key>)[^<]+/g) ?? [];
}

function compare(platform: string, found: string[], used: string[]): string[] {
  const missing = used.filter((name) => !found.includes(name));
  const unused = [...new Set(found)].filter((name) => !used.includes(name));
  return [
    ...missing.map((name) => `${platform} lacks ${name}`),
    ...unused.map((name) => `${platform} asks for ${name}, which the app does not use`),
  ];
}
