import { useAtom } from 'jotai';
import type { ReactNode } from 'react';

import { useClockText } from '@features/overview/useClockText';
import { useTranslation } from '@shared/i18n/useTranslation';
import { CheckboxRow } from '@shared/ui/list/CheckboxRow';
import { ListSection } from '@shared/ui/list/ListSection';

import { doorInputsAtom } from './doorAtoms';

/** Repeats the offer of the overview's clock banner, which the sheet covers. */
export function ClockCheckbox({ offsetMs }: { offsetMs: number | null }): ReactNode {
  const { t } = useTranslation();
  const [inputs, setInputs] = useAtom(doorInputsAtom);
  const { drift } = useClockText(offsetMs ?? 0);

  return (
    <ListSection>
      <CheckboxRow
        title={t('profiles.door.setClock')}
        subtitle={
          offsetMs === null
            ? t('profiles.door.clockUnknown')
            : t('overview.clock.driftTitle', { drift })
        }
        isChecked={inputs.isClockChecked}
        onChange={(isClockChecked) => setInputs({ ...inputs, isClockChecked })}
      />
    </ListSection>
  );
}
