export const aboutStrings = {
  title: 'About',
  appName: 'Backspan',
  tagline: 'Dual n-back practice',
  version: (version: string) => `Version ${version}`,
  privacySection: 'Privacy',
  privacyTitle: 'Backspan collects no data',
  privacyStatement: [
    'There is no account, no analytics and no advertising. Backspan connects only to your app store, to buy Premium or check a purchase.',
    'Your profiles and sessions are stored on this device. They leave it only in a file that you export, or in your device’s own backup.',
  ],
  assetsSection: 'Sounds, type and icons',
  librariesSection: 'Open-source libraries',
} as const;
