import { router } from 'expo-router';

export function returnToDiscovery(): void {
  router.dismissTo('/');
}
