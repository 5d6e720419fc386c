import type { HistoryStatus } from '@services/history/historyRecord';
import type { Tone } from '@shared/theme/tokens';
import type { IconName } from '@shared/ui/Icon';

export const STATUS_APPEARANCE: Record<HistoryStatus, { tone: Tone; icon: IconName }> = {
  verified: { tone: 'success', icon: 'checkmark-circle' },
  notVerified: { tone: 'warning', icon: 'help-circle' },
  failed: { tone: 'danger', icon: 'close-circle' },
};
