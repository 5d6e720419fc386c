import { execFileSync } from 'node:child_process';

import { assertInsideTestbed } from './isolation';

/** Returns stdout, and throws on a non-zero exit. `commandLine` is split at spaces, not by a shell. */
export function runProgram(commandLine: string, stdin = ''): string {
  assertInsideTestbed();
  const [program = '', ...operands] = commandLine.split(' ');
  return execFileSync(program, operands, { encoding: 'utf8', input: stdin, stdio: 'pipe' });
}
