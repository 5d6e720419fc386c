import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import { configureIsolatedHost } from './isolatedHost';
import { startSshServers } from './sshServers';

const UNSHARE_OPTIONS = ['--net', '--mount', '--uts', '--pid', '--mount-proc', '--kill-child'];

function runCommand(command: string, args: string[], variables: Record<string, string> = {}): void {
  const env = { ...process.env, ...variables };
  const { error, status } = spawnSync(command, args, { env, stdio: 'inherit' });
  if (error) {
    throw error;
  }
  process.exitCode = status ?? 1;
}

async function runWithSshServers(): Promise<void> {
  const [command, ...args] = parseArgs({ allowPositionals: true }).positionals;
  if (!command) {
    throw new Error('Usage: tsx dev/native-test-servers/main.ts -- <command> [arguments]');
  }
  if (process.platform !== 'linux' || process.getuid?.() !== 0) {
    throw new Error('The SSH test servers need root on Linux: sshd fails in a user namespace.');
  }

  const isIsolated = process.pid === 1 && process.env.SSH_TEST_IS_ISOLATED === '1';
  if (isIsolated) {
    const variables = { ...configureIsolatedHost(), ...(await startSshServers()) };
    // The locale decides how the command decodes the non-ASCII password in its environment.
    runCommand(command, args, { ...variables, LC_ALL: 'C.UTF-8' });
  } else {
    const ownCommandLine = [process.execPath, ...process.execArgv, ...process.argv.slice(1)];
    runCommand('unshare', [...UNSHARE_OPTIONS, ...ownCommandLine], { SSH_TEST_IS_ISOLATED: '1' });
  }
}

void runWithSshServers();
