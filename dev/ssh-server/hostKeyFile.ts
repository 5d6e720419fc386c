import { generateKeyPairSync } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Creates the key on first use. Keeping it spares the phone a changed-key warning at each start. */
export function loadPrivateHostKey(keyPath: string): string {
  if (!existsSync(keyPath)) {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    mkdirSync(path.dirname(keyPath), { recursive: true });
    writeFileSync(keyPath, privateKey.export({ type: 'sec1', format: 'pem' }), { mode: 0o600 });
  }
  return readFileSync(keyPath, 'utf8');
}
