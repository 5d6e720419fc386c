import { useAtomValue } from 'jotai';

import { useOpenSystemSettings } from '@shared/ui/useOpenSystemSettings';
import { servicesAtom } from '@state/services';

export function useOpenTetheringSettings(): () => void {
  const { wiredNetwork } = useAtomValue(servicesAtom);
  return useOpenSystemSettings(() => wiredNetwork.openTetheringSettings());
}
