import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { DeviceAuthentication } from '@services/adapters';

export const deviceAuthentication: DeviceAuthentication = {
  async hasScreenLock() {
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },

  async authenticateUser(promptMessage) {
    return (await authenticateAsync({ promptMessage })).success;
  },
};
