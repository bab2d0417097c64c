import { useEffect, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '@/components/forms';
import { Photo } from '@/components/media';
import { usePhotoPicker } from '@/components/media/usePhotoPicker';
import { Button, Columns, InlineError, Row, SectionHeading } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { SignaturePad } from './SignaturePad';
import type { CompletionForm } from './useCompletionForm';

interface SignOffProps extends Pick<CompletionForm, 'control'> {
  onBusyChange: (busy: boolean) => void;
}

export function SignOff({ control, onBusyChange }: SignOffProps): ReactElement {
  const t = useT();
  const [signing, setSigning] = useState(false);
  const { value: fileKey, onChange } = useController({ control, name: 'signatureKey' }).field;
  const paper = usePhotoPicker([], 1, ([key]) => onChange(key));
  const preparing = paper.preparing > 0;
  useEffect(() => onBusyChange(preparing), [preparing, onBusyChange]);
  return (
    <>
      <SectionHeading title={t('complete.signOff')} />
      {fileKey ? (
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
          <Columns minWidth={240} gap="sm">
            <Button
              variant="outline"
              icon="pencil-outline"
              label={t('complete.sign')}
              onPress={() => setSigning(true)}
            />
            <Button
              variant="outline"
              icon="camera-outline"
              label={t('complete.paper')}
              loading={preparing}
              onPress={() => void paper.add('camera')}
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
