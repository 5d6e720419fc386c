import { type ChildProcessByStdio, spawn } from 'node:child_process';
import type { Readable } from 'node:stream';

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Turns off mDNS advertising, the debugger download and the checks of a project's dependencies.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs an Expo command on the preview. Its stdout is a pipe, so it offers no QR code or emulator. */
export function spawnExpo(
  command: 'start' | 'export',
  options: readonly string[],
): ChildProcessByStdio<null, Readable, null> {
  const expoProcess = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), command, __dirname, ...options],
    { env: { ...process.env, ...EXPO_ENVIRONMENT }, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  expoProcess.stdout.pipe(process.stdout);
  return expoProcess;
}
