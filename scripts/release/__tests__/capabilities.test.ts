import { findCapabilityViolations } from '../capabilities';

const buildElement = (name, attributes = {}) => ({ $: { 'android:name': name, ...attributes } });
const blockedPermissions = [
  'android.permission.RECORD_AUDIO',
  'com.google.android.c2dm.permission.RECEIVE',
].map((name) => buildElement(name, { 'tools:node': 'remove' }));

function buildConfig({
  infoPlist = {},
  entitlements = {},
  permissions = blockedPermissions,
  service = [],
} = {}) {
  return {
    ios: { infoPlist, entitlements },
    android: {
      manifest: { manifest: { 'uses-permission': permissions, application: [{ service }] } },
    },
  };
}

it('accepts a config without microphone, background or push capabilities', () => {
  expect(findCapabilityViolations(buildConfig())).toEqual([]);
});

it.each([
  ['NSMicrophoneUsageDescription', { infoPlist: { NSMicrophoneUsageDescription: 'Record' } }],
  ['UIBackgroundModes', { infoPlist: { UIBackgroundModes: ['audio'] } }],
  ['aps-environment', { entitlements: { 'aps-environment': 'development' } }],
  ['RECORD_AUDIO', { permissions: blockedPermissions.slice(1) }],
  [
    'FOREGROUND_SERVICE',
    { permissions: [...blockedPermissions, buildElement('android.permission.FOREGROUND_SERVICE')] },
  ],
  ['AudioControlsService', { service: [buildElement('AudioControlsService')] }],
])('reports %s', (name, overrides) => {
  expect(findCapabilityViolations(buildConfig(overrides))).toEqual([expect.stringContaining(name)]);
});
