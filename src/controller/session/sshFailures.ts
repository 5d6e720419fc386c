import { SshError, type SshErrorCode } from '../sshError';
import type { ConnectFailure, RequestFailure } from './types';

const CONNECT_FAILURES: Partial<Record<SshErrorCode, ConnectFailure>> = {
  refused: 'refused',
  unreachable: 'noAnswer',
  timeout: 'noAnswer',
  connectionClosed: 'noAnswer',
  blockedByVpn: 'blockedByVpn',
  noCommonAlgorithm: 'noCommonAlgorithm',
  hostKeyMismatch: 'hostKeyMismatch',
  authenticationFailed: 'authenticationFailed',
};

const REQUEST_FAILURES: Partial<Record<SshErrorCode, RequestFailure>> = {
  timeout: 'timeout',
  unreachable: 'connectionClosed',
  connectionClosed: 'connectionClosed',
  outputTooLarge: 'outputTooLarge',
  uploadFailed: 'uploadFailed',
};

function getErrorCode(error: unknown): SshErrorCode {
  return error instanceof SshError ? error.code : 'protocolError';
}

export function toConnectFailure(error: unknown): ConnectFailure {
  return CONNECT_FAILURES[getErrorCode(error)] ?? 'protocolError';
}

export function toRequestFailure(error: unknown): RequestFailure {
  return REQUEST_FAILURES[getErrorCode(error)] ?? 'protocolError';
}
