import dayjs from 'dayjs';

import { formatMac } from '@controller/network/mac';

import { encodeExcelCsv, formatTextCell } from './excelCsv';
import type { ShareSheet } from '../adapters';
import type { HistoryRecord, HistoryStatus } from '../history/historyRecord';
import { createSlug } from '../slug';

const COLUMNS = [
  'time',
  'profile',
  'hostname',
  'mac',
  'model',
  'firmware',
  'oldAddress',
  'newAddress',
  'server',
  'serverPort',
  'status',
] as const;

type Column = (typeof COLUMNS)[number];

const MAX_FILE_NAME_SLUG_LENGTH = 40;

/** Translated text. */
export interface ExportLabels {
  headers: Record<Column, string>;
  statuses: Record<HistoryStatus, string>;
}

type ExportedProfile = HistoryRecord['profile'];

export interface HistoryExport {
  /** Opens the share sheet with the records of `profile`, or with all records if that is null. */
  shareHistory(profile: ExportedProfile, labels: ExportLabels): Promise<void>;
}

function formatRow(record: HistoryRecord, labels: ExportLabels): string[] {
  const { network, server } = record.targetConfig;
  const cells: Record<Column, string> = {
    // Year first is the one order that Excel reads as the same date in every locale.
    time: dayjs(record.startedAtMs).format('YYYY-MM-DD HH:mm:ss'),
    profile: formatTextCell(record.profile?.name ?? ''),
    hostname: formatTextCell(network.hostname),
    mac: formatTextCell(formatMac(record.mac)),
    model: formatTextCell(record.model),
    firmware: formatTextCell(record.firmware),
    oldAddress: formatTextCell(record.oldAddress),
    newAddress: formatTextCell(record.newAddress ?? ''),
    server: formatTextCell(server.host),
    serverPort: String(server.port),
    status: labels.statuses[record.status],
  };
  return COLUMNS.map((column) => cells[column]);
}

function createFileName(profile: ExportedProfile): string {
  const slug = createSlug(profile?.name ?? 'history').slice(0, MAX_FILE_NAME_SLUG_LENGTH);
  const asciiWords = slug.match(/[a-z\d]+/g) ?? [];
  return `${['latchwire', ...asciiWords, dayjs().format('YYYY-MM-DD')].join('-')}.csv`;
}

export function createHistoryExport(
  getRecords: () => readonly HistoryRecord[],
  shareSheet: ShareSheet,
): HistoryExport {
  return {
    async shareHistory(profile, labels) {
      const headerRow = COLUMNS.map((column) => labels.headers[column]);
      const rowsOldestFirst = getRecords()
        .filter((record) => profile === null || record.profile?.id === profile.id)
        .map((record) => formatRow(record, labels))
        .reverse();
      await shareSheet.shareFile({
        fileName: createFileName(profile),
        mimeType: 'text/csv',
        content: encodeExcelCsv([headerRow, ...rowsOldestFirst]),
      });
    },
  };
}
