import { router } from 'expo-router';

/** Unlike going back, a second call does not leave the overview and end the session. */
export function returnToOverview(): void {
  router.dismissTo('/controller');
}
