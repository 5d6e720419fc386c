import { execFileSync, spawn } from 'node:child_process';
import { openSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { STATE_DIRECTORY } from './isolatedHost';
import { waitUntil } from '../testbed/waitUntil';

const SSHD_PATH = '/usr/sbin/sshd';
const PORTS = { openSsh: 2201, dropbear: 2202, noCommonAlgorithm: 2203, closed: 2204 };

function isListening(port: number): boolean {
  return execFileSync('ss', ['-Hltn', `sport = :${port}`]).length > 0;
}

/** Returns the path of the server's log. The server ends with the PID namespace. */
async function startServer(command: string, args: string[], port: number): Promise<string> {
  const logPath = path.join(STATE_DIRECTORY, `${port}.log`);
  spawn(command, args, { stdio: ['ignore', 'ignore', openSync(logPath, 'a')] }).unref();
  await waitUntil(() => isListening(port)).catch(() => {
    throw new Error(`${command} did not listen on port ${port}: ${readFileSync(logPath, 'utf8')}`);
  });
  return logPath;
}

function generateOpenSshKey(keyType: string): string {
  const keyPath = path.join(STATE_DIRECTORY, `openssh-${keyType}`);
  execFileSync('ssh-keygen', ['-q', '-t', keyType, '-N', '', '-f', keyPath]);
  return keyPath;
}

function generateDropbearKey(keyType: string): string {
  const keyPath = path.join(STATE_DIRECTORY, `dropbear-${keyType}`);
  const output = execFileSync('dropbearkey', ['-t', keyType, '-f', keyPath], {
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const publicKeyLines = output.split('\n').filter((line) => line.includes(' AAAA'));
  writeFileSync(`${keyPath}.pub`, `${publicKeyLines.join('\n')}\n`);
  return keyPath;
}

function startOpenSsh(port: number, settings: string[]): Promise<string> {
  const commonSettings = [`Port ${port}`, 'MaxStartups 1000', 'Subsystem sftp internal-sftp'];
  // At DEBUG1 the log has a `userauth-request` line for every authentication request.
  const args = [...commonSettings, 'LogLevel DEBUG1', ...settings].flatMap((line) => ['-o', line]);
  args.push('-f', '/dev/null');
  // OpenSSH 9.8 and later would block the tests for their failed connections.
  if (execFileSync(SSHD_PATH, ['-T', ...args], { stdio: 'pipe' }).includes('persourcepenalties')) {
    args.push('-o', 'PerSourcePenalties no');
  }
  return startServer(SSHD_PATH, ['-D', '-e', ...args], port);
}

function startDropbear(port: number, keyPath: string): Promise<string> {
  return startServer('/usr/sbin/dropbear', ['-F', '-E', '-r', keyPath, '-p', String(port)], port);
}

/** Returns the variables that describe the servers. */
export async function startSshServers(): Promise<Record<string, string>> {
  const openSshKeyPath = generateOpenSshKey('ed25519');
  const hostKeySettings = [`HostKey ${generateOpenSshKey('ecdsa')}`, `HostKey ${openSshKeyPath}`];
  const dropbearKeyPath = generateDropbearKey('ecdsa');

  const [openSshLogPath, dropbearLogPath] = await Promise.all([
    startOpenSsh(PORTS.openSsh, hostKeySettings),
    startDropbear(PORTS.dropbear, dropbearKeyPath),
    startOpenSsh(PORTS.noCommonAlgorithm, [
      ...hostKeySettings,
      'KexAlgorithms diffie-hellman-group1-sha1',
    ]),
  ]);

  return {
    SSH_TEST_OPENSSH_PORT: String(PORTS.openSsh),
    SSH_TEST_OPENSSH_LOG: openSshLogPath,
    SSH_TEST_OPENSSH_PUBLIC_KEY: `${openSshKeyPath}.pub`,
    SSH_TEST_DROPBEAR_PORT: String(PORTS.dropbear),
    SSH_TEST_DROPBEAR_LOG: dropbearLogPath,
    SSH_TEST_DROPBEAR_PUBLIC_KEY: `${dropbearKeyPath}.pub`,
    SSH_TEST_NO_COMMON_ALGORITHM_PORT: String(PORTS.noCommonAlgorithm),
    SSH_TEST_CLOSED_PORT: String(PORTS.closed),
  };
}
