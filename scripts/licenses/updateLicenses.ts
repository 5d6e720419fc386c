/** Writes the license catalog. It reads the source maps that `npm run build` leaves in dist. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { createLicenseCatalog, listPackageDirectories, readPackageLicense } from './licenseCatalog';
import { NATIVE_LIBRARIES } from './nativeLibraries';
import { dependencies } from '../../package.json';
import type { SourceMap } from '../findDevelopmentSources';

const OUTPUT_PATH = 'src/features/settings/about/licenses.json';

const bundledPaths = readdirSync('dist', { recursive: true, encoding: 'utf8' })
  .filter((filePath) => filePath.endsWith('.map'))
  .flatMap(
    (filePath) => (JSON.parse(readFileSync(`dist/${filePath}`, 'utf8')) as SourceMap).sources,
  );
const packageDirectories = [
  ...listPackageDirectories(bundledPaths),
  // A dependency can ship native code and no JavaScript.
  ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
];
const catalog = createLicenseCatalog([
  ...NATIVE_LIBRARIES,
  ...packageDirectories.map(readPackageLicense),
]);

writeFileSync(
  OUTPUT_PATH,
  JSON.stringify({ dependencyNames: Object.keys(dependencies), ...catalog }),
);
