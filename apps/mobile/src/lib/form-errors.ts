const shownByForm = new WeakMap<object, Set<{ name: string }>>();

/** Notes that a form has a control on screen that shows this field's error. Returns the undoing. */
export function markShown(control: object, name: string): () => void {
  const shown = shownByForm.get(control) ?? new Set();
  const field = { name };
  shownByForm.set(control, shown.add(field));
  return () => void shown.delete(field);
}

export function shownFieldsOf(control: object): string[] {
  return [...(shownByForm.get(control) ?? [])].map(({ name }) => name);
}

/** The first message in a field's error, in those of its items, or in a whole form's errors. */
export function messageIn(errors: object | undefined): string | undefined {
  if (!errors) return undefined;
  if ('message' in errors && typeof errors.message === 'string') return errors.message;
  return Object.values(errors).map(messageIn).find(Boolean);
}
