import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { QrScanner } from '@/components/common/QrScanner';
import { SubmitBar, TextField } from '@/components/forms';
import { Button } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useT } from '@/hooks/useT';
import { setServerUrl } from '@/stores/session.store';

// Any of the server's links will do, so a machine's label can be scanned.
const schema = z.object({
  address: z
    .string()
    .trim()
    .overwrite((typed) => (typed.includes('://') ? typed : `https://${typed}`))
    .check(z.url({ protocol: /^https?$/, error: 'signIn.badServer' }))
    .transform((link) => new URL(link).origin),
});

/** A phone app, unlike a page, has to be told where its server is. */
export function ServerAddress(): ReactElement {
  const t = useT();
  const [scanning, setScanning] = useState(false);
  const form = useApiForm({
    schema,
    defaultValues: { address: '' },
    onSubmit: ({ address }) => setServerUrl(address),
  });
  function scanned(text: string): void {
    form.setValue('address', text);
    form.submit();
  }
  return (
    <>
      <TextField
        control={form.control}
        name="address"
        keypad="url"
        label={t('signIn.server')}
        hint={t('signIn.serverHint')}
        onSubmitEditing={form.submit}
      />
      <SubmitBar form={form} submitLabel={t('signIn.continue')} />
      {scanning ? (
        <QrScanner onScan={scanned} />
      ) : (
        <Button
          variant="outline"
          icon="qr-code-outline"
          label={t('signIn.scan')}
          onPress={() => setScanning(true)}
        />
      )}
    </>
  );
}
