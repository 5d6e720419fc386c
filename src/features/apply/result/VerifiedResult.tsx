import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactNode } from 'react';

import { isRetryable } from '@controller/apply/attempts';
import type { VerifiedOutcome } from '@controller/apply/types';
import { formatControllerAddress } from '@features/editors/fieldText';
import { ServerRow } from '@features/editors/ServerRow';
import { SaveAsProfileButton } from '@features/profiles/SaveAsProfileButton';
import { useTranslation } from '@shared/i18n/useTranslation';
import { returnToDiscovery } from '@shared/returnToDiscovery';
import { Banner } from '@shared/ui/Banner';
import { Button } from '@shared/ui/Button';
import { ListSection } from '@shared/ui/list/ListSection';
import { ValueRow } from '@shared/ui/list/ValueRow';
import { retryApplyAtom } from '@state/apply';
import { discardDraftAtom } from '@state/configDraft';
import { activeConfigAtom } from '@state/session';

import { ResultScreen } from './ResultScreen';
import { returnToOverview } from '../returnToOverview';

export function VerifiedResult({ outcome }: { outcome: VerifiedOutcome }): ReactNode {
  const { t, formatTime } = useTranslation();
  // The session keeps the config from before the run until the user leaves this screen.
  const previousConfig = useAtomValue(activeConfigAtom);
  const retryApply = useSetAtom(retryApplyAtom);
  const discardDraft = useSetAtom(discardDraftAtom);
  const { activeConfig, sshState, verifiedAtMs } = outcome;
  const { network, server } = activeConfig;
  const isSshPending = isRetryable(outcome);
  const addressMessage = network.ip === previousConfig?.network.ip ? 'sameAddress' : 'newAddress';

  function finishController(): void {
    discardDraft();
    returnToDiscovery();
  }

  return (
    <ResultScreen
      tone={isSshPending ? 'warning' : 'success'}
      title={t(isSshPending ? 'apply.verified.exceptSshTitle' : 'apply.verified.title')}
      message={t(`apply.verified.${isSshPending ? 'exceptSsh' : addressMessage}`, {
        name: network.hostname,
      })}
      footer={
        <>
          <Button label={t('apply.nextController')} onPress={finishController} />
          <Button variant="text" label={t('apply.backToOverview')} onPress={returnToOverview} />
        </>
      }
    >
      {sshState !== 'on' && (
        <Banner
          tone={isSshPending ? 'warning' : 'neutral'}
          icon={isSshPending ? 'lock-open-outline' : 'lock-closed-outline'}
          title={t(`apply.ssh.${sshState}.title`)}
          message={t(`apply.ssh.${sshState}.message`)}
          action={
            isSshPending
              ? { label: t('common.retry'), onPress: () => void retryApply() }
              : undefined
          }
        />
      )}
      <ListSection>
        <ValueRow
          title={t('apply.verified.address')}
          value={formatControllerAddress(t, network)}
          isMono
          isCopyable
        />
        <ServerRow server={server} />
        <ValueRow title={t('apply.verified.time')} value={formatTime(verifiedAtMs)} />
      </ListSection>
      <SaveAsProfileButton />
    </ResultScreen>
  );
}
