import type {
  Adapters,
  Keystore,
  KeystoreOptions,
  KeystoreReadResult,
  KeyValueStorage,
  SharedFile,
} from '@services/adapters';

type ScreenLock = 'none' | 'passcode' | 'biometrics';

type PhoneAdapters = Pick<
  Adapters,
  'keyValueStorage' | 'keystore' | 'deviceAuthentication' | 'shareSheet'
>;

type PhoneOperation = 'storageRead' | 'storageWrite' | 'keystoreWrite' | 'share';

const KEYSTORE_KEY_PATTERN = /^[\w.-]+$/;

/** In-memory stand-ins for the phone's storage, keystore, screen lock and share sheet. */
export class SimulatedPhone {
  readonly storedValues = new Map<string, string>();
  readonly secrets = new Map<string, { secret: string; requiresBiometrics: boolean }>();
  readonly adapters: PhoneAdapters;
  sharedFiles: SharedFile[] = [];
  screenLock: ScreenLock;
  /** Prompts of the keystore and of device authentication together. */
  promptCount = 0;

  private readonly initialScreenLock: ScreenLock;
  private readonly failingOperations = new Set<PhoneOperation>();
  private isNextPromptCanceled = false;

  constructor(screenLock: ScreenLock) {
    this.initialScreenLock = screenLock;
    this.screenLock = screenLock;
    this.adapters = {
      keyValueStorage: this.createKeyValueStorage(),
      keystore: this.createKeystore(),
      deviceAuthentication: {
        hasScreenLock: () => Promise.resolve(this.screenLock !== 'none'),
        authenticateUser: () => Promise.resolve(this.screenLock !== 'none' && this.showPrompt()),
      },
      shareSheet: {
        shareFile: (file) => this.runOperation('share', () => void this.sharedFiles.push(file)),
      },
    };
  }

  setScreenLock(screenLock: ScreenLock): void {
    this.screenLock = screenLock;
    if (screenLock !== 'biometrics') {
      this.invalidateBiometrics();
    }
  }

  /** As when a fingerprint is enrolled: every secret that requires biometrics is lost. */
  invalidateBiometrics(): void {
    for (const [key, { requiresBiometrics }] of this.secrets) {
      if (requiresBiometrics) {
        this.secrets.delete(key);
      }
    }
  }

  cancelNextPrompt(): void {
    this.isNextPromptCanceled = true;
  }

  failNextOperation(operation: PhoneOperation): void {
    this.failingOperations.add(operation);
  }

  /** Returns to a fresh install. `adapters` keeps its identity. */
  reset(): void {
    this.storedValues.clear();
    this.secrets.clear();
    this.failingOperations.clear();
    this.sharedFiles = [];
    this.screenLock = this.initialScreenLock;
    this.promptCount = 0;
    this.isNextPromptCanceled = false;
  }

  /** Returns whether the user passed the prompt. */
  private showPrompt(): boolean {
    const isPassed = !this.isNextPromptCanceled;
    this.isNextPromptCanceled = false;
    this.promptCount += 1;
    return isPassed;
  }

  private runOperation<Result>(
    operation: PhoneOperation,
    getResult: () => Result,
  ): Promise<Result> {
    return this.failingOperations.delete(operation)
      ? Promise.reject(new Error(`injected failure of operation ${operation}`))
      : new Promise((resolve) => resolve(getResult()));
  }

  private createKeyValueStorage(): KeyValueStorage {
    const values = this.storedValues;
    const getValue = (key: string): string | null => values.get(key) ?? null;
    const multiRemove = (keys: readonly string[]): Promise<void> =>
      this.runOperation('storageWrite', () => keys.forEach((key) => values.delete(key)));
    return {
      getItem: (key) => this.runOperation('storageRead', () => getValue(key)),
      getAllKeys: () => this.runOperation('storageRead', () => [...values.keys()]),
      multiGet: (keys) =>
        this.runOperation('storageRead', () => keys.map((key) => [key, getValue(key)] as const)),
      setItem: (key, value) => this.runOperation('storageWrite', () => void values.set(key, value)),
      removeItem: (key) => multiRemove([key]),
      multiRemove,
    };
  }

  private createKeystore(): Keystore {
    return {
      canRequireBiometrics: () => this.screenLock === 'biometrics',
      readSecret: (key, options) => Promise.resolve(this.readSecret(key, options)),
      writeSecret: (key, secret, options) =>
        this.runOperation('keystoreWrite', () => this.writeSecret(key, secret, options)),
      deleteSecret: (key) =>
        this.runOperation('keystoreWrite', () => void this.secrets.delete(key)),
    };
  }

  private readSecret(key: string, { requiresBiometrics }: KeystoreOptions): KeystoreReadResult {
    const entry = this.secrets.get(key);
    if (entry?.requiresBiometrics !== requiresBiometrics) {
      return { status: 'missing' };
    }
    return requiresBiometrics && !this.showPrompt()
      ? { status: 'canceled' }
      : { status: 'found', secret: entry.secret };
  }

  private writeSecret(
    key: string,
    secret: string,
    { requiresBiometrics }: KeystoreOptions,
  ): 'stored' | 'canceled' {
    if (!KEYSTORE_KEY_PATTERN.test(key)) {
      throw new Error(`key must match ${KEYSTORE_KEY_PATTERN.source}, received "${key}"`);
    }
    if (requiresBiometrics && this.screenLock !== 'biometrics') {
      throw new Error(`requiresBiometrics is true, but screenLock is ${this.screenLock}`);
    }
    if (requiresBiometrics && !this.showPrompt()) {
      return 'canceled';
    }
    this.secrets.set(key, { secret, requiresBiometrics });
    return 'stored';
  }
}

export function createSimulatedPhone({
  screenLock = 'biometrics',
}: { screenLock?: ScreenLock } = {}): SimulatedPhone {
  return new SimulatedPhone(screenLock);
}
