// Only the license routes import this module, so the catalog is not evaluated at launch.
import generatedCatalog from './licenses.json';

export interface LicenseCatalog {
  libraries: { name: string; license: string; paragraphIndexes: number[] }[];
  /** Each distinct paragraph once: most license texts differ only in the copyright line. */
  paragraphs: string[];
}

const { libraries, paragraphs }: LicenseCatalog = generatedCatalog;

export const LIBRARIES = libraries;

export function findLicense(name: string): { license: string; paragraphs: string[] } | undefined {
  const library = libraries.find((candidate) => candidate.name === name);
  return (
    library && {
      license: library.license,
      paragraphs: library.paragraphIndexes.flatMap((index) => paragraphs[index] ?? []),
    }
  );
}
