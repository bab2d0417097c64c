import type { Step } from '@/db/stored.schema';

/** The fields of any step's body that hold what its author typed. */
const typedFields = [
  'text',
  'resolution',
  'description',
  'note',
  'quantity',
  'unitPrice',
  'signerName',
] as const;
export type TypedField = (typeof typedFields)[number];

export function typedValuesOf(step: Step): [TypedField, string][] {
  return typedFields.flatMap((field) => {
    const value = step.body?.[field];
    const typed = typeof value === 'string' || typeof value === 'number' ? String(value) : '';
    return typed ? [[field, typed] as [TypedField, string]] : [];
  });
}

const MACHINE_VALUE = /^([\da-f]{8}-[\da-f-]{27}|\d{4}-\d\d-\d\dT.*)$/;

function leavesOf(value: unknown, name: string): string[] {
  if (typeof value === 'number') return [`${name}: ${value}`];
  if (typeof value === 'string') {
    return value && !MACHINE_VALUE.test(value) ? [`${name}: ${value}`] : [];
  }
  return Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, inner]) =>
    leavesOf(inner, name ? `${name}.${key}` : key)
  );
}

/** What a step says, as lines. A form with fields of its own, such as a report, is listed whole. */
export function linesOf(step: Step): string[] {
  if (step.replaces) return leavesOf(step.body, '');
  return typedValuesOf(step).map(([, value]) => value);
}

export function noteTextOf(step: Step): string {
  const lines = linesOf(step);
  return lines.length > 0 ? `${step.label}: ${lines.join(' · ')}` : step.label;
}

/** Undefined for a kind of step that takes no photos. */
export function photosOf(step: Step): string[] | undefined {
  const keys = step.body?.photoKeys;
  return Array.isArray(keys) ? keys.map(String) : undefined;
}

/** Whether a correction changes words that the customer has signed. */
export function voidsSignature(
  { body }: Step,
  typed: Partial<Record<TypedField, string>>
): boolean {
  const { resolution } = typed;
  const changed = resolution !== undefined && resolution.trim() !== body?.resolution;
  return changed && Boolean(body?.signatureKey);
}

export function correctionsOf(
  step: Step,
  typed: Partial<Record<TypedField, string>>,
  photoKeys: string[] | undefined
): Pick<Step, 'body' | 'fileKeys'> {
  const unsigned = voidsSignature(step, typed) && { signatureKey: null, signerName: null };
  const replaced = [...(photosOf(step) ?? []), unsigned && step.body?.signatureKey];
  const otherFiles = step.fileKeys.filter((key) => !replaced.includes(key));
  return {
    body: { ...step.body, ...typed, ...unsigned, ...(photoKeys && { photoKeys }) },
    fileKeys: [...(photoKeys ?? []), ...otherFiles],
  };
}
