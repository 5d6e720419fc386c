import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  NON_ASCII_PASSWORD,
  SHELL_CHARACTER_PASSWORD,
  TEST_LOGIN,
  WRONG_PASSWORD,
} from '../simulator/credentials';

/** On a tmpfs that only the mount namespace sees, so nothing is left to delete. */
export const STATE_DIRECTORY = '/run/latchwire';

const UPLOAD_DIRECTORY = path.join(STATE_DIRECTORY, 'uploads');
const FULL_DIRECTORY = path.join(STATE_DIRECTORY, 'full');
const FULL_DIRECTORY_BYTES = 64 * 1024;
const FIRST_USER_ID = 2000;

const NON_ASCII_LOGIN = { username: 'non-ascii', password: NON_ASCII_PASSWORD };
const SHELL_CHARACTER_LOGIN = { username: 'shell-character', password: SHELL_CHARACTER_PASSWORD };
const LOGINS = [TEST_LOGIN, NON_ASCII_LOGIN, SHELL_CHARACTER_LOGIN];

function mountTmpfs(directory: string, options: string): void {
  mkdirSync(directory, { recursive: true });
  execFileSync('mount', ['-t', 'tmpfs', '-o', options, 'tmpfs', directory]);
}

function overlayEtcFile(fileName: string, lines: string[]): void {
  const filePath = path.join(STATE_DIRECTORY, fileName);
  writeFileSync(filePath, `${lines.join('\n')}\n`);
  execFileSync('mount', ['--bind', filePath, path.join('/etc', fileName)]);
}

function hashPassword(password: string): string {
  const options = { input: password, encoding: 'utf8' } as const;
  return execFileSync('openssl', ['passwd', '-6', '-stdin'], options).trim();
}

function createDirectories(): void {
  mountTmpfs('/run', 'mode=0755');
  mkdirSync('/run/sshd');
  mountTmpfs(UPLOAD_DIRECTORY, 'mode=0777');
  mountTmpfs(FULL_DIRECTORY, `mode=0777,size=${FULL_DIRECTORY_BYTES}`);
  writeFileSync(path.join(FULL_DIRECTORY, 'padding'), Buffer.alloc(FULL_DIRECTORY_BYTES));
}

function createUsers(): void {
  overlayEtcFile('passwd', [
    'root:x:0:0::/root:/bin/sh',
    'sshd:x:100:65534::/run/sshd:/usr/sbin/nologin',
    ...LOGINS.map(({ username }, index) => `${username}:x:${FIRST_USER_ID + index}:100::/:/bin/sh`),
  ]);
  overlayEtcFile(
    'shadow',
    LOGINS.map(({ username, password }) => `${username}:${hashPassword(password)}:::::::`),
  );
}

/** Must run in new mount and network namespaces. Returns the variables that describe the host. */
export function configureIsolatedHost(): Record<string, string> {
  createDirectories();
  createUsers();
  execFileSync('ip', ['link', 'set', 'lo', 'up']);
  // The loopback interface discards packets for an address that it does not have.
  execFileSync('ip', ['route', 'add', '192.0.2.0/24', 'dev', 'lo']);

  return {
    SSH_TEST_USERNAME: TEST_LOGIN.username,
    SSH_TEST_PASSWORD: TEST_LOGIN.password,
    SSH_TEST_WRONG_PASSWORD: WRONG_PASSWORD,
    SSH_TEST_NON_ASCII_USERNAME: NON_ASCII_LOGIN.username,
    SSH_TEST_NON_ASCII_PASSWORD: NON_ASCII_LOGIN.password,
    SSH_TEST_SHELL_CHARACTER_USERNAME: SHELL_CHARACTER_LOGIN.username,
    SSH_TEST_SHELL_CHARACTER_PASSWORD: SHELL_CHARACTER_LOGIN.password,
    SSH_TEST_UPLOAD_DIRECTORY: UPLOAD_DIRECTORY,
    SSH_TEST_FULL_DIRECTORY: FULL_DIRECTORY,
    SSH_TEST_UNRESPONSIVE_HOST: '192.0.2.1',
    SSH_TEST_UNREACHABLE_HOST: '198.51.100.1',
  };
}
