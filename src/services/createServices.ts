import { createDiscovery } from '@controller/discovery/createDiscovery';
import type { Discovery } from '@controller/discovery/types';
import { createControllerLink } from '@controller/session/controllerLink';
import type { ControllerLink } from '@controller/session/types';
import type { WiredNetwork } from '@controller/transports';

import type { Adapters, BuildInfo } from './adapters';
import {
  createDefaultCredentialStore,
  DEFAULT_CREDENTIAL_DEFINITION,
  type DefaultCredentialStore,
} from './credentials/defaultCredential';
import { PASSWORD_ASSIGNMENTS_DEFINITION } from './credentials/passwordAssignments';
import { createPasswordVault } from './credentials/passwordVault';
import { createDiagnostics, type Diagnostics } from './diagnostics';
import { createHistoryExport, type HistoryExport } from './export/historyExport';
import { HISTORY_DEFINITION } from './history/historyRecord';
import { createHistoryStore, type HistoryStore } from './history/historyStore';
import {
  createPreferencesStore,
  PREFERENCES_DEFINITION,
  type PreferencesStore,
} from './preferences';
import { createProfileStore, type ProfileStore } from './profiles/profileStore';
import { PROFILES_DEFINITION } from './profiles/siteProfile';
import { createStoredCollection } from './storage/storedCollection';
import { createStoredData, type StoredData } from './storage/storedData';
import { createStoredValue } from './storage/storedValue';
import {
  createTrustedHostStore,
  TRUSTED_HOSTS_DEFINITION,
  type TrustedHostStore,
} from './trustedHosts';

/** No service holds `controllerLink` or `discovery`, so a caller can replace either by spreading. */
export interface Services {
  controllerLink: ControllerLink;
  discovery: Discovery;
  wiredNetwork: WiredNetwork;
  computeSha256: Adapters['computeSha256'];
  buildInfo: BuildInfo;
  /** Without a screen lock no password is stored or read. Shows no prompt. */
  hasScreenLock: () => Promise<boolean>;
  storedData: StoredData;
  preferences: PreferencesStore;
  trustedHosts: TrustedHostStore;
  defaultCredential: DefaultCredentialStore;
  diagnostics: Diagnostics;
  profiles: ProfileStore;
  history: HistoryStore;
  historyExport: HistoryExport;
}

export function createServices(adapters: Adapters): Services {
  const { keyValueStorage: storage, buildInfo, createUuid } = adapters;
  const stores = {
    preferences: createStoredValue(storage, PREFERENCES_DEFINITION),
    trustedHosts: createStoredCollection(storage, TRUSTED_HOSTS_DEFINITION),
    defaultCredential: createStoredValue(storage, DEFAULT_CREDENTIAL_DEFINITION),
    profiles: createStoredCollection(storage, PROFILES_DEFINITION),
    passwordAssignments: createStoredCollection(storage, PASSWORD_ASSIGNMENTS_DEFINITION),
    history: createStoredCollection(storage, HISTORY_DEFINITION),
  };
  const vault = createPasswordVault(adapters, () =>
    [stores.defaultCredential.getLoadedValue(), ...stores.profiles.getLoadedItems()].flatMap(
      (owner) => owner?.passwordReference ?? [],
    ),
  );
  const isDiagnosticsEnabled = () =>
    stores.preferences.isLoaded() && stores.preferences.getLoadedValue().isDiagnosticsEnabled;
  const diagnostics = createDiagnostics(buildInfo, isDiagnosticsEnabled);

  return {
    controllerLink: createControllerLink(adapters.sshClient),
    discovery: createDiscovery(adapters),
    wiredNetwork: adapters.wiredNetwork,
    computeSha256: adapters.computeSha256,
    buildInfo,
    hasScreenLock: () => adapters.deviceAuthentication.hasScreenLock(),
    storedData: createStoredData(stores, vault.deleteUnreferencedPasswords, diagnostics),
    preferences: createPreferencesStore(stores.preferences),
    trustedHosts: createTrustedHostStore(stores.trustedHosts),
    defaultCredential: createDefaultCredentialStore(stores.defaultCredential, vault),
    diagnostics,
    profiles: createProfileStore(stores.profiles, stores.passwordAssignments, vault, createUuid),
    history: createHistoryStore(stores.history, stores.passwordAssignments, createUuid),
    historyExport: createHistoryExport(stores.history.getLoadedItems, adapters.shareSheet),
  };
}
