/** For a banner probe before login, a key exchange, and a login. */
export const CONNECT_TIMEOUT_MS = 5_000;

/** For an upload and every command except `doorctl apply`. */
export const COMMAND_TIMEOUT_MS = 10_000;

export const APPLY_TIMEOUT_MS = 30_000;
