import { useEffect, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '@/components/forms';
import { Photo } from '@/components/media';
import { usePhotoPicker } from '@/components/media/usePhotoPicker';
import { Button, Columns, InlineError, Notice, Row, SectionHeading } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { SignaturePad } from './SignaturePad';
import type { CompletionForm } from './useCompletionForm';

interface SignOffProps {
  form: CompletionForm;
  onBusyChange: (busy: boolean) => void;
}

export function SignOff({ form, onBusyChange }: SignOffProps): ReactElement {
  const t = useT();
  const { control } = form;
  const [signing, setSigning] = useState(false);
  const { value: fileKey, onChange } = useController({ control, name: 'signatureKey' }).field;
  const paper = usePhotoPicker([], 1, ([key]) => onChange(key));
  const preparing = paper.preparing > 0;
  useEffect(() => onBusyChange(preparing), [preparing, onBusyChange]);
  // A signature given before the resolution is written would only have to be given again.
  const onceWritten = (sign: () => unknown) => (): void =>
    form.getValues('resolution').trim()
      ? void sign()
      : void form.trigger('resolution', { shouldFocus: true });
  return (
    <>
      <SectionHeading title={t('complete.signOff')} />
      {fileKey && form.signed ? (
        <>
          <Row wrap gap="lg">
            <Photo fileKey={fileKey} size={120} label={t('order.signature')} />
            <Button
              compact
              variant="ghost"
              icon="trash-outline"
              label={t('complete.signAgain')}
              onPress={() => onChange('')}
            />
          </Row>
          <TextField
            optional
            key="name"
            control={control}
            name="signerName"
            label={t('complete.signerName')}
          />
        </>
      ) : (
        <>
          {Boolean(fileKey) && <Notice tone="warning" message={t('complete.signatureOutdated')} />}
          <Columns minWidth={240} gap="sm">
            <Button
              variant="outline"
              icon="pencil-outline"
              label={t('complete.sign')}
              onPress={onceWritten(() => setSigning(true))}
            />
            <Button
              variant="outline"
              icon="camera-outline"
              label={t('complete.paper')}
              loading={preparing}
              onPress={onceWritten(() => paper.add('camera'))}
            />
          </Columns>
          <InlineError error={paper.problem && t(paper.problem)} />
          <TextField
            optional
            key="reason"
            control={control}
            name="noSignatureReason"
            label={t('complete.noSignatureReason')}
          />
        </>
      )}
      {signing && (
        <SignaturePad
          onClose={() => setSigning(false)}
          onSigned={(key) => {
            onChange(key);
            setSigning(false);
          }}
        />
      )}
    </>
  );
}
