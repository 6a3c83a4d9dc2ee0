import type { AndroidConfig } from 'expo/config-plugins';

import { runExpoCli } from './expoCli';

/** The native files after all config plugins have run, without the libraries' own manifests. */
export interface NativeConfig {
  ios: {
    infoPlist: { NSMicrophoneUsageDescription?: string; UIBackgroundModes?: string[] };
    entitlements: Record<string, unknown>;
  };
  android: { manifest: AndroidConfig.Manifest.AndroidManifest };
}

/** A library manifest can add these, so their absence from the app's manifest is not sufficient. */
const BLOCKED_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'com.google.android.c2dm.permission.RECEIVE',
];

const ALLOWED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
];

export function readNativeConfig(): NativeConfig {
  const output = runExpoCli(['config', '--type', 'introspect', '--json']);
  return (JSON.parse(output) as { _internal: { modResults: NativeConfig } })._internal.modResults;
}

/** Returns one message per microphone, background or push capability in `config`. */
export function findCapabilityViolations(config: NativeConfig): string[] {
  return [...findIosViolations(config.ios), ...findAndroidViolations(config.android)];
}

function findIosViolations({ infoPlist, entitlements }: NativeConfig['ios']): string[] {
  const violations = (infoPlist.UIBackgroundModes ?? []).map(
    (mode) => `ios: UIBackgroundModes contains ${mode}`,
  );
  if ('NSMicrophoneUsageDescription' in infoPlist) {
    violations.push('ios: Info.plist contains NSMicrophoneUsageDescription');
  }
  if ('aps-environment' in entitlements) {
    violations.push('ios: the entitlements contain aps-environment');
  }
  return violations;
}

function findAndroidViolations({ manifest: { manifest } }: NativeConfig['android']): string[] {
  const permissions = (manifest['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'],
    isBlocked: $['tools:node'] === 'remove',
  }));
  const unexpectedPermissions = permissions.filter(
    ({ name, isBlocked }) => !isBlocked && !ALLOWED_PERMISSIONS.includes(name),
  );
  const unblockedNames = BLOCKED_PERMISSIONS.filter(
    (expectedName) =>
      !permissions.some(({ name, isBlocked }) => isBlocked && name === expectedName),
  );
  const services = manifest.application?.[0]?.service ?? [];
  return [
    ...unexpectedPermissions.map(({ name }) => `android: the manifest requests ${name}`),
    ...unblockedNames.map((name) => `android: blockedPermissions does not contain ${name}`),
    ...services.map(({ $ }) => `android: the manifest declares the service ${$['android:name']}`),
  ];
}
