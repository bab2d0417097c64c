import type { ReactElement, ReactNode } from 'react';
import { Button, confirm, InlineError, Sheet } from '@/components/ui';
import type { FormProgress } from '@/hooks/useApiForm';
import { useAskBeforeUnload } from '@/hooks/useAskBeforeUnload';
import { useT } from '@/hooks/useT';

interface SubmitBarProps {
  form: FormProgress;
  /** By default, Save. */
  submitLabel?: string;
  danger?: boolean;
}

/** The refusal, if there is one, above the button that sends the form again. */
export function SubmitBar({ form, submitLabel, danger }: SubmitBarProps): ReactElement {
  const t = useT();
  return (
    <>
      <InlineError error={form.error} />
      <Button
        label={submitLabel ?? t('common.save')}
        variant={danger ? 'danger' : 'primary'}
        loading={form.saving}
        onPress={form.submit}
      />
    </>
  );
}

/** Runs `leave` at once if nothing was typed, and otherwise after asking. */
export function useAskBeforeLeaving(dirty: boolean, leave: () => void): () => void {
  const t = useT();
  return () => {
    if (!dirty) return leave();
    void confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      danger: true,
    }).then((discard) => discard && leave());
  };
}

interface FormSheetProps extends SubmitBarProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

/** Mount it only while it shows, so that each opening starts from the form's default values. */
export function FormSheet({
  title,
  subtitle,
  onClose,
  children,
  ...bar
}: FormSheetProps): ReactElement {
  const close = useAskBeforeLeaving(bar.form.dirty, onClose);
  useAskBeforeUnload(bar.form.dirty);
  return (
    <Sheet title={title} subtitle={subtitle} onClose={close} footer={<SubmitBar {...bar} />}>
      {children}
    </Sheet>
  );
}
