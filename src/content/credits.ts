import type licenses from './licenses.json';

export interface Credit {
  name: string;
  licenseId: keyof typeof licenses;
  /** The attribution and copyright notice that the license requires. */
  notice: string;
}

interface LibraryCredit extends Credit {
  /** Matches the dependencies in package.json that this credit covers. */
  packagePattern?: RegExp;
}

export const ASSET_CREDITS: readonly Credit[] = [
  {
    name: 'Voice by Allison Smith',
    licenseId: 'CC-BY-SA-3.0',
    notice:
      'The Letters, Numbers and Phonetic sounds are adapted from Asterisk Core Sounds 1.6.1 (English).\n\nCopyright 2003-2010 Allison Smith (http://www.theivrvoice.com), with financial contributions by Digium, Inc.\n\nSource: http://downloads.asterisk.org/pub/telephony/asterisk/\n\nChanges: decoded to PCM, high-pass filtered, trimmed, faded, padded with silence and normalized in loudness.',
  },
  {
    name: 'Fluid (R3) SoundFont',
    licenseId: 'MIT',
    notice:
      'The Piano, Instruments and Drums sounds are rendered from the Fluid (R3) General MIDI SoundFont.\n\nCopyright 2000-2002, 2008 Frank Wen. Copyright 2008 Toby Smithe.',
  },
  {
    name: 'Rubik typeface',
    licenseId: 'OFL-1.1',
    notice: 'Copyright 2015 The Rubik Project Authors (https://github.com/googlefonts/rubik)',
  },
  {
    name: 'Ionicons',
    licenseId: 'MIT',
    notice: 'Copyright (c) 2015-present Ionic (http://ionic.io/)',
  },
];

export const LIBRARY_CREDITS: readonly LibraryCredit[] = [
  {
    name: 'Android libraries',
    licenseId: 'Apache-2.0',
    notice:
      'The Android app includes AndroidX, Media3, Material Components, Firebase Messaging, Kotlin, OkHttp, Okio, Apache Commons and ShortcutBadger.\n\nCopyright The Android Open Source Project, Google LLC, JetBrains s.r.o., Square, Inc., The Apache Software Foundation and Leo Lin.',
  },
  {
    name: 'D3',
    licenseId: 'ISC',
    notice: 'Copyright 2010-2026 Mike Bostock',
    packagePattern: /^d3-/,
  },
  {
    name: 'date-fns',
    licenseId: 'MIT',
    notice: 'Copyright (c) 2021 Sasha Koss and Lesha Koss',
    packagePattern: /^date-fns$/,
  },
  {
    name: 'Expo',
    licenseId: 'MIT',
    notice:
      'Copyright (c) 2015-present 650 Industries, Inc. (aka Expo)\n\nVector icons: Copyright (c) 2015 Joel Arvidsson\n\nexpo-key-event: Copyright (c) Thilo Reiner',
    packagePattern: /^@?expo/,
  },
  {
    name: 'FlashList',
    licenseId: 'MIT',
    notice: 'Copyright 2022-present, Shopify Inc.',
    packagePattern: /^@shopify\/flash-list$/,
  },
  {
    name: 'Folly',
    licenseId: 'Apache-2.0',
    notice: 'Copyright (c) Meta Platforms, Inc. and affiliates.',
  },
  {
    name: 'Gesture Handler, Reanimated, Screens and Worklets',
    licenseId: 'MIT',
    notice: 'Copyright (c) 2016, 2018 Software Mansion',
    packagePattern: /^react-native-(gesture-handler|reanimated|screens|worklets)$/,
  },
  {
    name: 'glog and double-conversion',
    licenseId: 'BSD-3-Clause',
    notice: 'Copyright Google Inc. and the V8 project authors. All rights reserved.',
  },
  {
    name: 'p-limit',
    licenseId: 'MIT',
    notice: 'Copyright (c) Sindre Sorhus',
    packagePattern: /^p-limit$/,
  },
  {
    name: 'Papa Parse',
    licenseId: 'MIT',
    notice: 'Copyright (c) 2015 Matthew Holt',
    packagePattern: /^papaparse$/,
  },
  {
    name: 'React, React Native, Hermes and Fresco',
    licenseId: 'MIT',
    notice: 'Copyright (c) Meta Platforms, Inc. and affiliates.',
    packagePattern: /^react(-native)?$/,
  },
  {
    name: 'React Native SVG',
    licenseId: 'MIT',
    notice: 'Copyright (c) 2015-2016 Horcrux',
    packagePattern: /^react-native-svg$/,
  },
  {
    name: 'Safe Area Context',
    licenseId: 'MIT',
    notice: 'Copyright (c) 2019 Th3rd Wave',
    packagePattern: /^react-native-safe-area-context$/,
  },
  {
    name: 'Slider and DateTimePicker',
    licenseId: 'MIT',
    notice: 'Copyright (c) 2019 React Native Community',
    packagePattern: /^@react-native-community\/(slider|datetimepicker)$/,
  },
  {
    name: 'Valibot',
    licenseId: 'MIT',
    notice: 'Copyright (c) Fabian Hiller',
    packagePattern: /^valibot$/,
  },
  {
    name: 'Zustand',
    licenseId: 'MIT',
    notice: 'Copyright (c) 2019 Paul Henschel',
    packagePattern: /^zustand$/,
  },
];
