import * as SecureStore from 'expo-secure-store';

import type { Keystore, KeystoreOptions } from '@services/adapters';

/** iOS has one code for all Keychain errors: these are `errSecUserCanceled` and `errSecAuthFailed`. */
const IOS_PROMPT_FAILURE = /User canceled the operation|Authentication failed/;

function toStoreOptions(options: KeystoreOptions): SecureStore.SecureStoreOptions {
  return {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    requireAuthentication: options.requiresBiometrics,
    authenticationPrompt: options.promptMessage,
  };
}

function isPromptFailure(error: unknown): boolean {
  return (
    error instanceof Error &&
    (('code' in error && error.code === 'ERR_AUTHENTICATION') ||
      IOS_PROMPT_FAILURE.test(error.message))
  );
}

export const keystore: Keystore = {
  canRequireBiometrics: () => SecureStore.canUseBiometricAuthentication(),

  async readSecret(key, options) {
    try {
      const secret = await SecureStore.getItemAsync(key, toStoreOptions(options));
      return secret === null ? { status: 'missing' } : { status: 'found', secret };
    } catch (error) {
      if (isPromptFailure(error)) {
        return { status: 'canceled' };
      }
      throw error;
    }
  },

  async writeSecret(key, secret, options) {
    try {
      await SecureStore.setItemAsync(key, secret, toStoreOptions(options));
      return 'stored';
    } catch (error) {
      if (isPromptFailure(error)) {
        return 'canceled';
      }
      throw error;
    }
  },

  deleteSecret: (key) => SecureStore.deleteItemAsync(key),
};
