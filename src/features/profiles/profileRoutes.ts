import { router } from 'expo-router';

import type { ProfileField } from '@services/profiles/profileInputs';

export function openProfile(id: string): void {
  router.navigate({ pathname: '/profiles/[id]', params: { id } });
}

export function openProfileForm(id: string, focusedField?: ProfileField): void {
  router.navigate({ pathname: '/profiles/[id]/edit', params: { id, focus: focusedField } });
}
