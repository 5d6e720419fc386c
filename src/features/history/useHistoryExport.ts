import { useAtomValue } from 'jotai';
import { useState } from 'react';

import type { ExportLabels } from '@services/export/historyExport';
import type { HistoryRecord } from '@services/history/historyRecord';
import type { Translate } from '@shared/i18n/translate';
import { useTranslation } from '@shared/i18n/useTranslation';
import { playHaptic } from '@shared/theme/haptics';
import { useToast } from '@shared/ui/Toast';
import { servicesAtom } from '@state/services';

interface HistoryExporter {
  /** Opens the share sheet with the records of `profile`, or with all records if that is null. */
  exportHistory: (profile: HistoryRecord['profile']) => void;
  isExporting: boolean;
}

function createExportLabels(t: Translate): ExportLabels {
  return {
    headers: {
      time: t('history.columns.time'),
      profile: t('history.columns.profile'),
      hostname: t('history.columns.hostname'),
      mac: t('history.columns.mac'),
      model: t('history.columns.model'),
      firmware: t('history.columns.firmware'),
      oldAddress: t('history.columns.oldAddress'),
      newAddress: t('history.columns.newAddress'),
      server: t('history.columns.server'),
      serverPort: t('history.columns.serverPort'),
      status: t('history.columns.status'),
    },
    statuses: {
      verified: t('history.statuses.verified'),
      notVerified: t('history.statuses.notVerified'),
      failed: t('history.statuses.failed'),
    },
  };
}

/** Tells the user about a failed export itself. */
export function useHistoryExport(): HistoryExporter {
  const { t } = useTranslation();
  const showToast = useToast();
  const services = useAtomValue(servicesAtom);
  const [isExporting, setIsExporting] = useState(false);

  function exportHistory(profile: HistoryRecord['profile']): void {
    if (isExporting) {
      return;
    }
    setIsExporting(true);
    services.historyExport
      .shareHistory(profile, createExportLabels(t))
      .finally(() => setIsExporting(false))
      .catch(() => {
        playHaptic('error');
        showToast({ message: t('history.export.failed'), isError: true });
      });
  }

  return { exportHistory, isExporting };
}
