import { execFileSync, type ExecFileSyncOptions } from 'node:child_process';

/** Runs the Expo CLI without contacting Expo's servers. Throws if it fails. */
export function runExpo(args: string[], options: ExecFileSyncOptions): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    ...options,
  });
}
