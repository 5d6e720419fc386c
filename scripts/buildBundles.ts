import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { findDevelopmentSources, type SourceMap } from './findDevelopmentSources';
import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJsonFile<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

function exportBundles(): void {
  const args = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') {
    args.push('--no-bytecode');
  }
  runExpo(args, { stdio: 'inherit' });
}

function checkBundle(bundlePath: string): void {
  const developmentSources = findDevelopmentSources(readJsonFile<SourceMap>(`${bundlePath}.map`));
  if (developmentSources.length > 0) {
    throw new Error(
      `${bundlePath} contains development code or a test password: ${developmentSources.join(', ')}`,
    );
  }
  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${bundlePath}: ${sizeMb} MB, no development code or test password`);
}

exportBundles();
const metadata = readJsonFile<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of PLATFORMS) {
  checkBundle(path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle));
}
