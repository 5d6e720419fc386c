import { setStringAsync } from 'expo-clipboard';
import type { PressableProps } from 'react-native';

import { useToast } from './Toast';
import { useTranslation } from '../i18n/useTranslation';
import { playHaptic } from '../theme/haptics';

type CopyProps = Pick<
  PressableProps,
  'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

/** Props that make a pressable copy `text` on press and hold, and through a screen-reader action. */
export function useCopyOnHold(text: string): CopyProps {
  const { t } = useTranslation();
  const showToast = useToast();

  async function copyText(): Promise<void> {
    const isCopied = await setStringAsync(text).catch(() => false);
    playHaptic(isCopied ? 'success' : 'error');
    showToast({ message: t(isCopied ? 'common.copied' : 'common.copyFailed'), isError: !isCopied });
  }

  return {
    onLongPress: () => void copyText(),
    accessibilityActions: [{ name: 'copy', label: t('common.copy') }],
    onAccessibilityAction: () => void copyText(),
  };
}
