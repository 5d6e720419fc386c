/** The closed set of codes with which every `SshClient` implementation rejects. */
export const SSH_ERROR_CODES = [
  /** The host answered the TCP connect with a reset. */
  'refused',
  /** The phone has no route to the host, or no wired link. */
  'unreachable',
  /** A VPN forbids binding the socket to the wired interface. */
  'blockedByVpn',
  'timeout',
  'noCommonAlgorithm',
  'hostKeyMismatch',
  'authenticationFailed',
  /** The connection closed before the call ended, or a command ended without an exit status. */
  'connectionClosed',
  'outputTooLarge',
  /** The SFTP server refused a request, for example on a full disk. */
  'uploadFailed',
  /** Any other failure. */
  'protocolError',
] as const;

export type SshErrorCode = (typeof SSH_ERROR_CODES)[number];

export class SshError extends Error {
  override readonly name = 'SshError';
  readonly code: SshErrorCode;

  /** `message` must contain no password and no file content. */
  constructor(code: SshErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
