import { execFile, spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { assertInsideTestbed, HOST_SEARCH_PATH } from './isolation';

const execFileAsync = promisify(execFile);

const UNSHARE_OPTIONS = '--net --mount --uts --pid --fork --kill-child --mount-proc'.split(' ');
const SHELL_COMMAND = ['env', '-i', `PATH=${HOST_SEARCH_PATH}`, 'sh', '-ec'];

/** A Linux host made of network, mount, UTS and PID namespaces. */
export interface TestHost {
  /** Identifies the host's network namespace to `ip`. */
  readonly pid: number;
  /** Resolves with the trimmed stdout of the shell `script`, and rejects on a non-zero exit. */
  runScript: (script: string, ...operands: string[]) => Promise<string>;
  spawnScript: (script: string, ...operands: string[]) => ChildProcessWithoutNullStreams;
  /** Returns an empty string when `filePath` does not exist on the host. */
  readFile: (filePath: string) => string;
  hasTcpListener: () => Promise<boolean>;
  /** Ends every process of the host. */
  stop: () => void;
}

export async function startTestHost(): Promise<TestHost> {
  assertInsideTestbed();
  const initProcess = spawn('unshare', [...UNSHARE_OPTIONS, path.join(__dirname, 'initHost.sh')], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await new Promise((resolve, reject) => {
    initProcess.stdout.once('data', resolve);
    initProcess.once('exit', (code) => reject(new Error(`initHost.sh exited with code ${code}`)));
  });
  const pid = Number(initProcess.pid);

  function createNsenterArguments(script: string, operands: string[]): string[] {
    const namespaces = ['--net', '--mount', '--uts', `--pid=/proc/${pid}/ns/pid_for_children`];
    return [`--target=${pid}`, ...namespaces, ...SHELL_COMMAND, script, 'sh', ...operands];
  }

  async function runScript(script: string, ...operands: string[]): Promise<string> {
    const { stdout } = await execFileAsync('nsenter', createNsenterArguments(script, operands));
    return stdout.trim();
  }

  return {
    pid,
    runScript,
    hasTcpListener: async () => (await runScript('ss --no-header --listening --tcp')) !== '',
    spawnScript: (script, ...operands) =>
      spawn('nsenter', createNsenterArguments(script, operands)),
    readFile(filePath) {
      const hostPath = `/proc/${pid}/root${filePath}`;
      return existsSync(hostPath) ? readFileSync(hostPath, 'utf8') : '';
    },
    stop: () => initProcess.kill('SIGKILL'),
  };
}
