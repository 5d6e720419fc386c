import { createPendingEdit } from '@controller/config/diffConfigs';
import { CONFIG_FIELDS, getConfigValue } from '@controller/config/fields';
import type { ConfigIssue } from '@controller/config/issues';
import type { ParsedConfigDraft } from '@controller/config/parseConfigDraft';
import type { ConfigField, ConfigSection, PendingEdit } from '@controller/config/types';

/** `oldValue` equals `newValue` for an unedited field that another edit has given an issue. */
export interface ReviewItem extends PendingEdit {
  /** Errors come first. */
  issues: ConfigIssue[];
}

interface ReviewSection {
  section: ConfigSection;
  items: ReviewItem[];
}

function getConfigField({ field }: ConfigIssue): ConfigField {
  return field === 'security.passwordConfirmation' ? 'security.newPassword' : field;
}

function listReviewItems({
  edits,
  errors,
  warnings,
  targetConfig,
}: ParsedConfigDraft): ReviewItem[] {
  return CONFIG_FIELDS.flatMap((field) => {
    const edit = edits.find((candidate) => candidate.field === field);
    const issues = [...errors, ...warnings].filter((issue) => getConfigField(issue) === field);
    if (edit) {
      return { ...edit, issues };
    }
    const value = getConfigValue(targetConfig, field);
    return issues.length === 0 ? [] : { ...createPendingEdit(targetConfig, field, value), issues };
  });
}

/** Each field that has an edit or an issue, grouped by section, in display order. */
export function listReviewSections(parsedDraft: ParsedConfigDraft): ReviewSection[] {
  const items = listReviewItems(parsedDraft);
  const sections = new Set(items.map(({ section }) => section));
  return [...sections].map((section) => ({
    section,
    items: items.filter((item) => item.section === section),
  }));
}
