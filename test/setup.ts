import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20270111, numRuns: 50 });

// expo-router's test library installs Reanimated's own mock, which lacks this hook.
Object.assign(jest.requireActual('react-native-reanimated/mock'), {
  useReducedMotion: () => false,
});
