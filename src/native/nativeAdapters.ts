import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Adapters } from '@services/adapters';

import { readBuildInfo } from './buildInfo';
import { computeSha256 } from './computeSha256';
import { deviceAuthentication } from './deviceAuthentication';
import { keystore } from './keystore';
import { mdnsBrowser } from './mdnsBrowser';
import { shareSheet } from './shareSheet';
import { sshClient } from './sshClient';
import { tcpProbe } from './tcpProbe';
import { wiredNetwork } from './wiredNetwork';

export const nativeAdapters: Adapters = {
  sshClient,
  tcpProbe,
  mdnsBrowser,
  wiredNetwork,
  keyValueStorage: AsyncStorage,
  keystore,
  deviceAuthentication,
  shareSheet,
  buildInfo: readBuildInfo(),
  computeSha256,
  createUuid: randomUUID,
};
