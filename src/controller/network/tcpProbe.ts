import type { Endpoint, TcpProbe, TcpProbeFailure, TcpProbeResult } from '../transports';

export const MAX_PROBE_BYTES = 1024;

/** RFC 4253 §4.2 lets a server send other lines before its version line. */
const COMPLETE_VERSION_LINE = /(^|\n)SSH-[^\n]*\n/;

/** The part of a socket that `node:net` and `react-native-tcp-socket` have in common. */
export interface ProbeSocket {
  on(event: 'connect' | 'close', listener: () => void): unknown;
  on(event: 'data', listener: (chunk: Uint8Array) => void): unknown;
  on(event: 'error', listener: (error: unknown) => void): unknown;
  destroy(): unknown;
}

/** Matches on text, because the errors of `react-native-tcp-socket` carry no code. */
function classifySocketError(error: unknown): TcpProbeFailure {
  const message = String(error);
  if (/refused/i.test(message)) {
    return 'refused';
  }
  return message.includes('EPERM') ? 'blockedByVpn' : 'noAnswer';
}

function readVersionLine(
  socket: ProbeSocket,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<TcpProbeResult> {
  return new Promise((resolve) => {
    const receivedBytes: number[] = [];
    let result: TcpProbeResult = { status: 'noAnswer' };

    function finishProbe(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishProbe);
      socket.destroy();
      resolve(signal.aborted ? { status: 'noAnswer' } : result);
    }

    const timer = setTimeout(finishProbe, timeoutMs);
    signal.addEventListener('abort', finishProbe);
    socket.on('connect', () => {
      result = { status: 'open', receivedText: '' };
    });
    socket.on('data', (chunk) => {
      receivedBytes.push(...chunk.subarray(0, MAX_PROBE_BYTES - receivedBytes.length));
      const receivedText = new TextDecoder().decode(Uint8Array.from(receivedBytes));
      result = { status: 'open', receivedText };
      if (COMPLETE_VERSION_LINE.test(receivedText) || receivedBytes.length === MAX_PROBE_BYTES) {
        finishProbe();
      }
    });
    socket.on('error', (error) => {
      if (result.status !== 'open') {
        result = { status: classifySocketError(error) };
      }
      finishProbe();
    });
    socket.on('close', finishProbe);
  });
}

export function createTcpProbe(
  connectSocket: (endpoint: Endpoint, timeoutMs: number) => ProbeSocket,
): TcpProbe {
  return {
    async probeTcpPort(endpoint, timeoutMs, signal) {
      if (signal.aborted) {
        return { status: 'noAnswer' };
      }
      try {
        return await readVersionLine(connectSocket(endpoint, timeoutMs), timeoutMs, signal);
      } catch (error) {
        return { status: classifySocketError(error) };
      }
    },
  };
}
