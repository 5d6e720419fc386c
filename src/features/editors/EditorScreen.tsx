import { useNavigation } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ComponentType, ReactNode } from 'react';

import type { ConfigSection, ControllerConfig } from '@controller/config/types';
import { ConnectionBanner } from '@features/overview/ConnectionBanner';
import { useTranslation } from '@shared/i18n/useTranslation';
import { Button } from '@shared/ui/Button';
import { IconTile } from '@shared/ui/IconTile';
import { Screen } from '@shared/ui/screen/Screen';
import { activeConfigAtom, isSessionInterruptedAtom } from '@state/session';

import { NetworkForm } from './forms/NetworkForm';
import { SecurityForm } from './forms/SecurityForm';
import { ServerForm } from './forms/ServerForm';
import { TimeForm } from './forms/TimeForm';

const FORMS: Record<ConfigSection, ComponentType<{ activeConfig: ControllerConfig }>> = {
  network: NetworkForm,
  server: ServerForm,
  time: TimeForm,
  security: SecurityForm,
};

/** Every keystroke is a pending edit at once, so "Done" and back only navigate. */
export function EditorScreen({ section }: { section: ConfigSection }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeConfig = useAtomValue(activeConfigAtom);
  const isInterrupted = useAtomValue(isSessionInterruptedAtom);
  const Form = FORMS[section];

  function closeEditor(): void {
    // A second tap would go back once more, which ends the session.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t(`editors.sections.${section}`)}
      onBack={closeEditor}
      // Stays in view when the keyboard has scrolled the banner away.
      actions={isInterrupted && <IconTile icon="unlink-outline" tone="danger" />}
      footer={<Button label={t('common.done')} onPress={closeEditor} />}
    >
      <ConnectionBanner />
      {activeConfig && <Form activeConfig={activeConfig} />}
    </Screen>
  );
}
