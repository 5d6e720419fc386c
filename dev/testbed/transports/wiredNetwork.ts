import { spawn } from 'node:child_process';
import { isDeepStrictEqual } from 'node:util';

import type { WiredLink, WiredNetwork } from '@controller/transports';

import { runProgram } from '../runProgram';

function readLink(interfaceName: string, linkId: string): WiredLink {
  const description = runProgram(`ip address show ${interfaceName}`);
  if (!description.includes('LOWER_UP')) {
    return { status: 'disconnected' };
  }
  const [, ip, prefix] = /inet ([\d.]+)\/(\d+)/.exec(description) ?? [];
  return ip === undefined
    ? { status: 'waitingForAddress', linkId, interfaceName }
    : { status: 'wired', linkId, interfaceName, ip, prefix: Number(prefix) };
}

/** Follows `interfaceName` until `signal` aborts. */
export function createNodeWiredNetwork(interfaceName: string, signal: AbortSignal): WiredNetwork {
  const listeners = new Set<(link: WiredLink) => void>();
  let unplugCount = 0;
  let link = readLink(interfaceName, String(unplugCount));

  function refreshLink(): void {
    const currentLink = readLink(interfaceName, String(unplugCount));
    if (isDeepStrictEqual(currentLink, link)) {
      return;
    }
    if (currentLink.status === 'disconnected') {
      unplugCount += 1;
    }
    link = currentLink;
    [...listeners].forEach((listener) => listener(currentLink));
  }

  const monitor = spawn('ip', ['monitor', 'link', 'address', 'dev', interfaceName]);
  monitor.stdout.on('data', refreshLink);
  signal.addEventListener('abort', () => {
    monitor.stdout.off('data', refreshLink);
    monitor.kill();
  });

  return {
    supportsTethering: false,
    getLink: () => link,
    addLinkListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    requestLocalNetworkPermission: () => Promise.resolve('granted'),
    openTetheringSettings: () => Promise.reject(new Error('supportsTethering is false')),
  };
}
