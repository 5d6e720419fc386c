import { router } from 'expo-router';

/** A screen that a link opened has nothing under it, and returns to the home screen instead. */
export function goBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
