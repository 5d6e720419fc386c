import { parseArgs } from 'node:util';

import { spawnExpo } from './expoCli';
import { TEST_LOGIN } from '../simulator/credentials';

const { port } = parseArgs({ options: { port: { type: 'string', default: '8081' } } }).values;

console.log(`
Latchwire on a simulated site

  Address   http://localhost:${port}
  Username  ${TEST_LOGIN.username}
  Password  ${TEST_LOGIN.password}
`);

const expoProcess = spawnExpo('start', ['--localhost', '--port', port]);
expoProcess.on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 0;
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.on(signal, () => expoProcess.kill(signal));
}
