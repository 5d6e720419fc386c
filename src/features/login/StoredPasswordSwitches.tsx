import type { ReactNode } from 'react';

import { useTranslation } from '@shared/i18n/useTranslation';
import { ListSection } from '@shared/ui/list/ListSection';
import { SwitchRow } from '@shared/ui/list/SwitchRow';

import type { StoredPassword } from './useStoredPasswords';

interface StoredPasswordSwitchesProps {
  storedPasswords: readonly StoredPassword[];
  selectedSource: StoredPassword['source'] | null;
  onSelect: (source: StoredPassword['source'] | null) => void;
}

/** One switch per stored password, of which at most one is on. */
export function StoredPasswordSwitches({
  storedPasswords,
  selectedSource,
  onSelect,
}: StoredPasswordSwitchesProps): ReactNode {
  const { t } = useTranslation();
  const invalidatedHint = storedPasswords.some(({ isInvalidated }) => isInvalidated)
    ? t('login.invalidatedHint')
    : undefined;

  if (storedPasswords.length === 0) {
    return null;
  }
  return (
    <ListSection footer={selectedSource ? t('login.unlockHint') : invalidatedHint}>
      {storedPasswords.map(({ source, label, isInvalidated }) => (
        <SwitchRow
          key={source}
          title={label}
          isDisabled={isInvalidated}
          isChecked={source === selectedSource}
          onChange={(isChecked) => onSelect(isChecked ? source : null)}
        />
      ))}
    </ListSection>
  );
}
