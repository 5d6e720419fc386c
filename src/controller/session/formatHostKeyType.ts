/** The short name that `ssh-keygen -l` prints: `ED25519` for `ssh-ed25519`. */
export function formatHostKeyType(hostKeyType: string): string {
  return hostKeyType.replace(/^ssh-/, '').replace(/-.*/, '').toUpperCase();
}
