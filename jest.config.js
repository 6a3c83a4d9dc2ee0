const expoPreset = require('jest-expo/jest-preset');

// d3 and FlashList ship only ES modules, so Jest must transform them as well.
const [expoPattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/{src,dev,test,scripts,modules,plugins}/**/*.test.{ts,tsx}'],
  // Merged with the preset's transforms, which omit the `.mjs` extension that d3 uses.
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    expoPattern.replace('(?!(', '(?!(d3-|internmap|@shopify|'),
    ...otherPatterns,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(assets|dev|modules|test)/(.*)$': '<rootDir>/$1/$2',
    // The same source files that Metro resolves.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
  },
});

module.exports = {
  projects: [
    createProject('ios'),
    {
      ...createProject('android'),
      // Rules, SQL, text and scripts have no platform branch, so they run once.
      testPathIgnorePatterns: ['<rootDir>/src/(domain|data|content|i18n)/', '<rootDir>/scripts/'],
    },
  ],
  // The default leaves a core idle, which halves a 2-core machine.
  maxWorkers: '100%',
  // The first route test on a cold transform cache compiles the whole app.
  testTimeout: 120_000,
};
