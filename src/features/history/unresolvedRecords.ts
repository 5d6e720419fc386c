import { atom } from 'jotai';

import { listUnresolvedRecords } from '@services/history/historyQueries';
import { historyAtom } from '@state/snapshots';

export const unresolvedRecordsAtom = atom((get) => listUnresolvedRecords(get(historyAtom)));
