import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from '../../scripts/runExpo';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets'];

/** Generates `android/` and `ios/` in a temporary directory, and returns its path. */
export function generateNativeProjects(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'latchwire-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], { cwd: directory, stdio: 'pipe' });
  return directory;
}

export function runAutolinking(command: 'resolve' | 'react-native-config', platform: string) {
  const args = [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' }));
}

/** The manifests that Gradle merges into the app's, except those inside Maven artifacts. */
export function listLibraryManifests(): string[] {
  const expoProjects = runAutolinking('resolve', 'android').modules.flatMap(
    ({ projects }) => projects,
  );
  const libraries = Object.values(runAutolinking('react-native-config', 'android').dependencies);
  return [...expoProjects, ...libraries.map(({ platforms }) => platforms.android)]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
}
