import { execFileSync } from 'node:child_process';

/** Runs the project's Expo CLI offline and returns its stdout. Throws on a non-zero exit code. */
export function runExpoCli(args: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
