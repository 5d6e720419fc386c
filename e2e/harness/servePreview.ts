import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

import { spawnExpo } from '@dev/preview/expoCli';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../dev/preview/dist');

/** Exports and serves the preview, unless PREVIEW_URL names a running one. Returns the teardown. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }

  const [exitCode] = await once(spawnExpo('export', ['--platform', 'web']), 'exit');
  if (exitCode !== 0) {
    throw new Error(`expo export exited with code ${exitCode}`);
  }

  const server = createServer(sirv(EXPORT_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  // The workers inherit this environment and load the Playwright config again.
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => void server.close();
}
