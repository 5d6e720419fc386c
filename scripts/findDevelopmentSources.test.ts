import { NEW_PASSWORD, TEST_LOGIN } from '@dev/simulator/credentials';

import { findDevelopmentSources } from './findDevelopmentSources';

function createSourceMap(sourcePath, content = 'export {};') {
  return { sources: ['/index.tsx', sourcePath], sourcesContent: ['export {};', content] };
}

it.each(['/dev/simulator/host.ts', '/test/fakes/fakeDiscovery.ts', '/src/state/apply.test.ts'])(
  'finds %s',
  (sourcePath) => {
    expect(findDevelopmentSources(createSourceMap(sourcePath))).toEqual([sourcePath]);
  },
);

it.each(['/src/state/apply.ts', '/node_modules/library/dev/index.js'])(
  'accepts %s',
  (sourcePath) => {
    expect(findDevelopmentSources(createSourceMap(sourcePath))).toEqual([]);
  },
);

it.each([TEST_LOGIN.password, NEW_PASSWORD])('finds a copy of the test password %s', (password) => {
  const sourceMap = createSourceMap('/src/state/login.ts', `const password = '${password}';`);

  expect(findDevelopmentSources(sourceMap)).toEqual(['/src/state/login.ts']);
});

it('rejects a source map whose paths have another format', () => {
  const sourceMap = { sources: ['../index.tsx'], sourcesContent: ['export {};'] };

  expect(() => findDevelopmentSources(sourceMap)).toThrow('no content for /index.tsx');
});
