import { describeIssues } from '@after-sales/locales';
import { toNestErrors } from '@hookform/resolvers';
import { useRef, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '@/lib/api';
import { messageIn, shownFieldsOf } from '@/lib/form-errors';
import { haptics } from '@/lib/haptics';
import { newId } from '@/lib/ids';
import { refreshQueries } from '@/lib/query-client';
import { useT } from './useT';

interface ApiFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** `id` stays the same until a save succeeds, so that a retry cannot create a second item. */
  onSubmit: (values: Output, context: { id: string }) => unknown;
}

/** What a form's frame needs to know of it. */
export interface FormProgress {
  submit: () => void;
  saving: boolean;
  dirty: boolean;
  /** A refusal that belongs to no single field. */
  error: unknown;
}

export type ApiForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> &
  FormProgress & {
    /** Goes on to `next` if the values are valid, and otherwise shows why not. */
    check: (next: () => void) => void;
  };

/** A form checked by a contract schema. A refusal shows beside its field and keeps what was typed. */
export function useApiForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: ApiFormOptions<Input, Output>): ApiForm<Input, Output> {
  const t = useT();
  const id = useRef<string>(undefined);
  const submitting = useRef(false);
  const [error, setError] = useState<unknown>();
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver(values, _, options) {
      const parsed = schema.safeParse(values, { reportInput: true });
      if (parsed.success) return { values: parsed.data, errors: {} };
      const errors = Object.entries(describeIssues(parsed.error.issues, t)).map(
        // Not `root`, which react-hook-form discards before it decides to submit.
        ([path, message]) => [path || 'wholeForm', { type: 'invalid', message }] as const
      );
      return { values: {}, errors: toNestErrors(Object.fromEntries(errors), options) };
    },
  });

  async function save(values: Output): Promise<void> {
    try {
      await onSubmit(values, { id: (id.current ??= newId()) });
      id.current = undefined;
      void refreshQueries();
    } catch (thrown) {
      haptics.error();
      const fields = Object.entries((thrown instanceof ApiError && thrown.fields) || {});
      const shown = fields.filter(([path]) =>
        shownFieldsOf(form.control).some((name) => `${path}.`.startsWith(`${name}.`))
      );
      for (const [name, message] of shown) {
        form.setError(name as Path<Input>, { message }, { shouldFocus: true });
      }
      if (shown.length === 0) setError(fields[0]?.[1] ?? thrown);
    }
  }

  function refuse(errors: FieldErrors<Input>): void {
    haptics.error();
    const isShown = shownFieldsOf(form.control).some((name) => get(errors, name));
    const [field = ''] = Object.keys(errors);
    const message = messageIn(errors) ?? '';
    if (!isShown) setError(t('common.unshownError', { field, message }));
  }

  function ifValid(next: (values: Output) => unknown): void {
    // Two taps can arrive before the next render.
    if (submitting.current) return;
    submitting.current = true;
    setError(undefined);
    void form
      .handleSubmit(next, refuse)()
      .finally(() => (submitting.current = false));
  }

  const { isSubmitting, isDirty } = form.formState;
  return {
    ...form,
    error,
    saving: isSubmitting,
    dirty: isDirty,
    check: ifValid,
    submit: () => ifValid(save),
  };
}
