import { router } from 'expo-router';

export function openRecord(recordId: string): void {
  router.navigate({ pathname: '/history/[id]', params: { id: recordId } });
}
