import { readdirSync, readFileSync } from 'node:fs';

import type { LicenseCatalog } from '@features/settings/about/licenseCatalog';

export interface LicenseSource {
  name: string;
  license: string;
  filePaths: string[];
}

const LICENSE_FILE_NAME = /^(licen[sc]e|copying|notice)/i;

/** For packages that publish no license file. */
const FALLBACK_FILES = [
  { namePattern: /^@?expo/, filePath: 'node_modules/expo/LICENSE' },
  { namePattern: /^(@react-native\/|metro)/, filePath: 'node_modules/react-native/LICENSE' },
  {
    namePattern: /^standard-navigation$/,
    filePath: 'scripts/licenses/texts/standard-navigation.txt',
  },
];

/** Greedy, so that a nested package gives its own directory. */
const PACKAGE_DIRECTORY = /(?:node_modules\/.*\/)?node_modules\/(?:@[^/]+\/)?[^/]+/;

/** `sourcePaths` are the `sources` of a source map. */
export function listPackageDirectories(sourcePaths: readonly string[]): string[] {
  return [...new Set(sourcePaths.flatMap((path) => PACKAGE_DIRECTORY.exec(path)?.[0] ?? []))];
}

function listLicenseFiles(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_NAME.test(fileName))
    .map((fileName) => `${directory}/${fileName}`);
}

export function readPackageLicense(directory: string): LicenseSource {
  const manifestText = readFileSync(`${directory}/package.json`, 'utf8');
  const { name, license } = JSON.parse(manifestText) as Omit<LicenseSource, 'filePaths'>;
  const filePaths = listLicenseFiles(directory);
  if (filePaths.length > 0) {
    return { name, license, filePaths };
  }
  const fallback = FALLBACK_FILES.find(({ namePattern }) => namePattern.test(name));
  if (!fallback) {
    throw new Error(`${directory} has no license file and no entry in FALLBACK_FILES`);
  }
  return { name, license, filePaths: [fallback.filePath] };
}

/** Joins hard-wrapped lines and drops horizontal rules, so that the text fits any width. */
export function splitParagraphs(text: string): string[] {
  return text
    .replace(/^\s*[-=*_]{4,}\s*$/gm, '')
    .split(/\n\s*\n|\n(?=\s*(?:\*|\d\.) )/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

export function readParagraphs({ filePaths }: LicenseSource): string[] {
  return filePaths.flatMap((filePath) => splitParagraphs(readFileSync(filePath, 'utf8')));
}

/** Of several sources with one name, the last is listed. */
export function createLicenseCatalog(sources: readonly LicenseSource[]): LicenseCatalog {
  const uniqueSources = [...new Map(sources.map((source) => [source.name, source])).values()];
  uniqueSources.sort((first, second) => first.name.localeCompare(second.name, 'en'));
  const paragraphs = [...new Set(uniqueSources.flatMap(readParagraphs))];
  const libraries = uniqueSources.map((source) => ({
    name: source.name,
    license: source.license,
    paragraphIndexes: readParagraphs(source).map((paragraph) => paragraphs.indexOf(paragraph)),
  }));
  return { libraries, paragraphs };
}
