import * as credentials from '@dev/simulator/credentials';

export interface SourceMap {
  /** Paths from the project root, with a leading slash. */
  sources: string[];
  sourcesContent: (string | null)[];
}

const ENTRY_PATH = '/index.tsx';
const DEVELOPMENT_PATH = /^\/(dev|test|e2e)\/|^\/src\/.*\.test\.tsx?$/;

const TEST_PASSWORDS = Object.values(credentials).map((credential) =>
  typeof credential === 'string' ? credential : credential.password,
);

/** Returns the bundled files that are development code or contain a test password. */
export function findDevelopmentSources({ sources, sourcesContent }: SourceMap): string[] {
  // With another path format or no content, every bundle would pass.
  if (!sourcesContent[sources.indexOf(ENTRY_PATH)]) {
    throw new Error(`The source map has no content for ${ENTRY_PATH}`);
  }
  return sources.filter(
    (sourcePath, index) =>
      DEVELOPMENT_PATH.test(sourcePath) ||
      TEST_PASSWORDS.some((password) => sourcesContent[index]?.includes(password)),
  );
}
