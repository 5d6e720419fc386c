import type { HistoryRecord } from './historyRecord';
import type { PasswordState } from '../credentials/passwordAssignments';
import type { ProfileStore } from '../profiles/profileStore';

interface PasswordComparison {
  record: HistoryRecord;
  /** A password that the record's controller has just accepted. */
  password: string;
  /** Translated text for the system prompt. */
  promptMessage: string;
}

/**
 * Says whether `password` is the one that the run set. A record holds no password, so the result is
 * `either` unless that was a profile's password and the user unlocks it. Never rejects.
 */
export async function identifyLoginPassword(
  profiles: ProfileStore,
  { record, password, promptMessage }: PasswordComparison,
): Promise<PasswordState> {
  const profile = profiles
    .getSnapshot()
    .find(({ passwordReference }) => passwordReference?.id === record.profilePasswordId);
  if (!record.hasNewPassword || !profile) {
    return 'either';
  }
  const result = await profiles.readPassword(profile.id, promptMessage).catch(() => null);
  if (result?.status !== 'unlocked') {
    return 'either';
  }
  return result.password === password ? 'new' : 'old';
}
