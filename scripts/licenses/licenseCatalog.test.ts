import { findLicense } from '@features/settings/about/licenseCatalog';
import { dependencyNames } from '@features/settings/about/licenses.json';

import {
  listPackageDirectories,
  readPackageLicense,
  readParagraphs,
  splitParagraphs,
} from './licenseCatalog';
import { NATIVE_LIBRARIES } from './nativeLibraries';
import { dependencies } from '../../package.json';

describe('licenses.json, which `npm run update:licenses` writes', () => {
  it('was generated from the dependencies in package.json', () => {
    expect(dependencyNames).toEqual(Object.keys(dependencies));
  });

  it('has the current license text of each dependency and native library', () => {
    const sources = [
      ...Object.keys(dependencies).map((name) => readPackageLicense(`node_modules/${name}`)),
      ...NATIVE_LIBRARIES,
    ];

    const catalogTexts = sources.map(({ name }) => [name, findLicense(name)?.paragraphs]);

    expect(catalogTexts).toEqual(sources.map((source) => [source.name, readParagraphs(source)]));
  });
});

it.each([
  ['/node_modules/zod/v4/core.js', ['node_modules/zod']],
  ['/node_modules/@gorhom/portal/lib/index.js', ['node_modules/@gorhom/portal']],
  ['/node_modules/expo/node_modules/ms/index.js', ['node_modules/expo/node_modules/ms']],
  ['/src/shell/App.tsx', []],
])('maps the bundled file %s to the package directories %j', (sourcePath, expected) => {
  expect(listPackageDirectories([sourcePath])).toEqual(expected);
});

it.each([
  [
    'hard-wrapped lines',
    'Permission is\r\n  granted.\r\n\r\nNo warranty.\n',
    ['Permission is granted.', 'No warranty.'],
  ],
  ['a horizontal rule', 'License\n=======\nTerms', ['License', 'Terms']],
  ['list items', 'Conditions:\n * First\n * Second', ['Conditions:', '* First', '* Second']],
])('splits text with %s into paragraphs', (_description, text, expected) => {
  expect(splitParagraphs(text)).toEqual(expected);
});
