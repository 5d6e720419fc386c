import { router } from 'expo-router';

import { getFieldSection } from '@controller/config/fields';
import type { InputField } from '@controller/config/types';

import { getInputName } from './fieldGroup';

/** Opens the editor that has `field`, with the focus in its input. `index` selects a list entry. */
export function openFieldEditor({ field, index }: { field: InputField; index?: number }): void {
  router.navigate({
    pathname: `/controller/${getFieldSection(field)}`,
    params: { focus: getInputName(field, index) },
  });
}
