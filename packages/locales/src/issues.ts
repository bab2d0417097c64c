import type { z } from 'zod';
import { isMessageKey, type MessageValues, type Translate } from './translate';

/** Words a failed zod check for the person who typed the value. */
export function describeIssue(issue: z.core.$ZodIssue, t: Translate): string {
  if (isMessageKey(issue.message)) {
    return t(issue.message, issue.code === 'custom' ? (issue.params as MessageValues) : undefined);
  }
  switch (issue.code) {
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'array') return t('validation.tooFew', { limit });
      if (issue.origin !== 'string') return t('validation.tooSmall', { limit });
      return limit === 1 ? t('validation.required') : t('validation.tooShort', { limit });
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'array') return t('validation.tooMany', { limit });
      return t(issue.origin === 'string' ? 'validation.tooLong' : 'validation.tooBig', { limit });
    }
    case 'invalid_value':
      return t('validation.choice');
    default:
      // Parse with `reportInput`, which tells a missing value from a wrong one.
      if (issue.input == null || issue.input === '') return t('validation.required');
      return issue.code === 'invalid_format' && issue.format.startsWith('date')
        ? t('validation.date')
        : t('validation.invalid');
  }
}

/** The first message for each field, by its dotted path. */
export function describeIssues(
  issues: readonly z.core.$ZodIssue[],
  t: Translate
): Record<string, string> {
  const fields = new Map<string, string>();
  for (const issue of issues.slice(0, 100)) {
    const path = issue.path.join('.');
    if (!fields.has(path)) fields.set(path, describeIssue(issue, t));
  }
  return Object.fromEntries(fields);
}
