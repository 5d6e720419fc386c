import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import {
  createTxtRecord,
  formatBannerComment,
  MDNS_SERVICE_NAME,
} from '@dev/simulator/firmware/doorctl';
import { SSH_PORT } from '@dev/simulator/host';

import { HOST_SEARCH_PATH } from '../isolation';
import { runProgram } from '../runProgram';
import type { DeviceState } from './deviceState';

export const HOST_KEY_PATH = '/etc/ssh/ssh_host_ed25519_key';
export const SSHD_LOG_PATH = '/etc/device/sshd.log';
export const SSHD_PID_PATH = '/etc/device/sshd.pid';
const SSHD_CONFIG_PATH = '/etc/ssh/sshd_config';
const AVAHI_PID_PATH = '/run/avahi-daemon/pid';

/** Returns whether the file changed. */
function updateFile(filePath: string, lines: string[]): boolean {
  const content = `${lines.join('\n')}\n`;
  const hasChanged = !existsSync(filePath) || readFileSync(filePath, 'utf8') !== content;
  writeFileSync(filePath, content);
  return hasChanged;
}

function signalDaemon(pidPath: string, signal: NodeJS.Signals): void {
  if (existsSync(pidPath)) {
    process.kill(Number.parseInt(readFileSync(pidPath, 'utf8'), 10), signal);
  }
}

/** Stopping or reloading sshd leaves its open connections running. */
export function configureSshd(state: DeviceState): void {
  const hasChanged = updateFile(SSHD_CONFIG_PATH, [
    `HostKey ${HOST_KEY_PATH}`,
    `PidFile ${SSHD_PID_PATH}`,
    'PermitRootLogin yes',
    `SetEnv PATH=${HOST_SEARCH_PATH}`,
    'Subsystem sftp internal-sftp',
    `VersionAddendum ${formatBannerComment(state)}`,
  ]);
  if (!state.activeConfig.security.sshEnabled) {
    signalDaemon(SSHD_PID_PATH, 'SIGTERM');
  } else if (!existsSync(SSHD_PID_PATH)) {
    runProgram(`/usr/sbin/sshd -E ${SSHD_LOG_PATH}`);
  } else if (hasChanged) {
    signalDaemon(SSHD_PID_PATH, 'SIGHUP');
  }
}

export function configureAvahi(state: DeviceState): void {
  if (!state.hasMdns) {
    return;
  }
  updateFile('/etc/avahi/avahi-daemon.conf', [
    '[server]',
    'enable-dbus=no',
    'use-ipv6=no',
    // An AAAA record can arrive before the A record, and the app then reconnects over IPv6.
    '[publish]',
    'publish-aaaa-on-ipv4=no',
  ]);
  const hasChanged = updateFile('/etc/avahi/services/doorctl.service', [
    `<service-group><name>${state.activeConfig.network.hostname}</name><service>`,
    `<type>_${MDNS_SERVICE_NAME}._tcp</type><port>${SSH_PORT}</port>`,
    ...Object.entries(createTxtRecord(state)).map(
      ([key, value]) => `<txt-record>${key}=${value}</txt-record>`,
    ),
    '</service></service-group>',
  ]);
  if (!existsSync(AVAHI_PID_PATH)) {
    runProgram('avahi-daemon --daemonize --no-drop-root --no-chroot --no-rlimits');
  } else if (hasChanged) {
    signalDaemon(AVAHI_PID_PATH, 'SIGHUP');
  }
}

/** Returns after avahi has withdrawn its records. */
export function stopAvahi(): void {
  if (existsSync(AVAHI_PID_PATH)) {
    runProgram('avahi-daemon --kill');
  }
}
