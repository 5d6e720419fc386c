import { atom } from 'jotai';

import { toPasswordInputs } from '@controller/config/configInputs';
import { parseConfigDraft } from '@controller/config/parseConfigDraft';
import type { ConfigDraft, InputField } from '@controller/config/types';
import type { ProfileUsage } from '@services/history/historyStore';

import { activeConfigAtom, sessionAtom } from './session';
import { wiredLinkAtom } from './snapshots';

const DRAFT_RETENTION_MS = 30 * 60_000;

interface DraftEntry {
  draft: ConfigDraft;
  /** The site profile from which the draft was made. */
  profile: ProfileUsage | null;
  /** Null while the controller is connected. */
  expiry: { timeMs: number; timer: ReturnType<typeof setTimeout> } | null;
}

const EMPTY_ENTRY: DraftEntry = { draft: {}, profile: null, expiry: null };

const entriesByMacAtom = atom<Readonly<Record<string, DraftEntry>>>({});

/** The entry of the session's controller. Without a session, a write does nothing. */
const currentEntryAtom = atom(
  (get) => get(entriesByMacAtom)[get(sessionAtom)?.identity.mac ?? ''] ?? EMPTY_ENTRY,
  (get, set, changes: Partial<DraftEntry>) => {
    const session = get(sessionAtom);
    if (session) {
      const entry: DraftEntry = { ...get(currentEntryAtom), ...changes };
      set(entriesByMacAtom, (entries) => ({ ...entries, [session.identity.mac]: entry }));
    }
  },
);

export const configDraftAtom = atom((get) => get(currentEntryAtom).draft);

export const draftProfileAtom = atom((get) => get(currentEntryAtom).profile);

/** The target config, pending edits, errors and warnings. Null until the active config is read. */
export const parsedDraftAtom = atom((get) => {
  const activeConfig = get(activeConfigAtom);
  return activeConfig && parseConfigDraft(activeConfig, get(configDraftAtom), get(wiredLinkAtom));
});

const replaceDraftAtom = atom(null, (get, set, draft: ConfigDraft) => {
  const { draft: previousDraft, profile } = get(currentEntryAtom);
  const isSamePassword = draft['security.newPassword'] === previousDraft['security.newPassword'];
  set(currentEntryAtom, {
    draft,
    profile: profile && !isSamePassword ? { ...profile, passwordId: null } : profile,
  });
});

export const updateDraftAtom = atom(null, (get, set, patch: ConfigDraft) => {
  set(replaceDraftAtom, { ...get(configDraftAtom), ...patch });
});

export const revertFieldsAtom = atom(null, (get, set, fields: readonly InputField[]) => {
  const draft = { ...get(configDraftAtom) };
  fields.forEach((field) => delete draft[field]);
  set(replaceDraftAtom, draft);
});

interface ProfilePassword {
  password: string;
  passwordId: string;
}

/** Leaves a password that the user typed. A null `replacement` removes the profile's password. */
function replaceProfilePassword(
  entry: DraftEntry,
  replacement: ProfilePassword | null,
): DraftEntry {
  if (!entry.profile?.passwordId) {
    return entry;
  }
  const password = replacement?.password ?? '';
  return {
    ...entry,
    draft: {
      ...entry.draft,
      ...toPasswordInputs(password),
    },
    profile: { ...entry.profile, passwordId: replacement?.passwordId ?? null },
  };
}

/** Puts a profile's values on top of the edits made so far, less an earlier profile's password. */
export const mergeProfileDraftAtom = atom(
  null,
  (get, set, profileDraft: ConfigDraft, profile: ProfileUsage) => {
    const { draft } = replaceProfilePassword(get(currentEntryAtom), null);
    set(currentEntryAtom, { draft: { ...draft, ...profileDraft }, profile });
  },
);

/** Updates every controller's draft, so that none sets a password that the phone no longer has. */
export const replaceProfilePasswordAtom = atom(
  null,
  (get, set, profileId: string, replacement: ProfilePassword | null) => {
    const entries = { ...get(entriesByMacAtom) };
    for (const [mac, entry] of Object.entries(entries)) {
      if (entry.profile?.id === profileId) {
        entries[mac] = replaceProfilePassword(entry, replacement);
      }
    }
    set(entriesByMacAtom, entries);
  },
);

export const discardDraftAtom = atom(null, (get, set) => {
  clearTimeout(get(currentEntryAtom).expiry?.timer);
  set(currentEntryAtom, EMPTY_ENTRY);
});

/** Keeps the draft for `DRAFT_RETENTION_MS`, counted from the first call. */
export const startDraftExpiryAtom = atom(null, (get, set) => {
  const mac = get(sessionAtom)?.identity.mac;
  const { draft, expiry } = get(currentEntryAtom);
  if (!mac || expiry || Object.keys(draft).length === 0) {
    return;
  }
  const timer = setTimeout(
    () => set(entriesByMacAtom, (entries) => ({ ...entries, [mac]: EMPTY_ENTRY })),
    DRAFT_RETENTION_MS,
  );
  set(currentEntryAtom, { expiry: { timeMs: Date.now() + DRAFT_RETENTION_MS, timer } });
});

/** Checks the timestamp, because the expiry timer does not run in the background. */
export const restoreDraftAtom = atom(null, (get, set) => {
  const { expiry } = get(currentEntryAtom);
  if (expiry) {
    clearTimeout(expiry.timer);
    set(currentEntryAtom, Date.now() < expiry.timeMs ? { expiry: null } : EMPTY_ENTRY);
  }
});
