import { router } from 'expo-router';
import { atom, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { formatMac } from '@controller/network/mac';
import { canUseProfileAtom } from '@features/profiles/door/doorAtoms';
import { UseProfileButton } from '@features/profiles/UseProfileButton';
import { useTranslation } from '@shared/i18n/useTranslation';
import { returnToDiscovery } from '@shared/returnToDiscovery';
import type { Tone } from '@shared/theme/tokens';
import { Badge } from '@shared/ui/Badge';
import { Button } from '@shared/ui/Button';
import { DetailLine } from '@shared/ui/DetailLine';
import { Screen } from '@shared/ui/screen/Screen';
import { ToolbarButton } from '@shared/ui/ToolbarButton';
import { parsedDraftAtom } from '@state/configDraft';
import { controllerNameAtom, type Session, sessionAtom } from '@state/session';

import { ClockBanner } from './ClockBanner';
import { ConfigLoader } from './ConfigLoader';
import { ConnectionBanner } from './ConnectionBanner';
import { ControllerDetails } from './ControllerDetails';
import { DiscardEditsButton } from './DiscardEditsButton';
import { DisconnectGuard } from './DisconnectGuard';
import { SectionTiles } from './SectionTiles';
import { useControllerClock } from './useControllerClock';

const STATUS_TONES: Record<Session['status'], Tone> = {
  connected: 'success',
  applying: 'accent',
  lost: 'danger',
  expired: 'warning',
};

// A number, so that a keystroke in an editor does not render this screen under it.
const editCountAtom = atom((get) => get(parsedDraftAtom)?.edits.length ?? 0);

export function OverviewScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useAtomValue(sessionAtom);
  const name = useAtomValue(controllerNameAtom);
  const editCount = useAtomValue(editCountAtom);
  const canUseProfile = useAtomValue(canUseProfileAtom);
  const clock = useControllerClock();

  if (!session) {
    return null;
  }
  const { status, identity, activeConfig } = session;
  const isConnected = status === 'connected';
  const hasEdits = editCount > 0;

  return (
    <Screen
      title={name}
      titleVariant="large"
      subtitle={
        <DetailLine details={[identity.model, identity.firmware, formatMac(identity.mac)]} />
      }
      status={
        <Badge icon="ellipse" tone={STATUS_TONES[status]} label={t(`overview.status.${status}`)} />
      }
      actions={
        <ToolbarButton
          label={t(isConnected ? 'overview.disconnect' : 'common.close')}
          onPress={returnToDiscovery}
        />
      }
      footer={
        (hasEdits || canUseProfile) && (
          <>
            {hasEdits && (
              <Button
                label={t('review.title')}
                count={editCount}
                onPress={() => router.navigate('/controller/review')}
              />
            )}
            {canUseProfile && <UseProfileButton clock={clock} hasEdits={hasEdits} />}
          </>
        )
      }
    >
      <ConnectionBanner />
      {!activeConfig && isConnected && <ConfigLoader />}
      {activeConfig && (
        <>
          {isConnected && <ClockBanner clock={clock} />}
          <SectionTiles activeConfig={activeConfig} />
          {hasEdits && <DiscardEditsButton editCount={editCount} />}
          <ControllerDetails
            identity={identity}
            activeConfig={activeConfig}
            clockOffsetMs={clock.offsetMs}
          />
        </>
      )}
      {/* Without a connection, leaving keeps the edits for the next login. */}
      {hasEdits && isConnected && <DisconnectGuard editCount={editCount} />}
    </Screen>
  );
}
