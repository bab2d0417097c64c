import { equipmentRoutes, type Equipment } from '@after-sales/contract';
import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { Linking } from 'react-native';
import type Svg from 'react-native-svg';
import { QrCode } from '@/components/common/QrCode';
import { Button, Card, confirm, InlineError, Row, toast } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCan } from '@/hooks/useCan';
import { useT } from '@/hooks/useT';
import { shareFile } from '@/lib/files';
import { labelPage } from '@/lib/labels/label-page';
import { printPage } from '@/lib/labels/print-page';
import { ReachNotice, reachWarning } from './ReachNotice';

/** A phone draws at its own density; a browser would make the image too small to print. */
const IMAGE_SIZE = process.env.EXPO_OS === 'web' ? { width: 800, height: 800 } : undefined;

export function QrCard({ machine }: { machine: Equipment }): ReactElement {
  const t = useT();
  const edits = useCan()('equipment.edit');
  const { organisation } = useAccount();
  const drawing = useRef<Svg>(null);
  const replacement = useApiMutation(equipmentRoutes.replaceQrToken);
  const output = useMutation({
    async mutationFn(work: () => Promise<void>) {
      const warning = reachWarning(machine.reportUrl, t);
      if (!warning || (await confirm({ ...warning, confirmLabel: t('label.goOn') }))) await work();
    },
  });

  const print = async (): Promise<void> => printPage(await labelPage([machine], organisation, t));

  async function share(): Promise<void> {
    const base64 = await new Promise<string>((resolve) =>
      drawing.current?.toDataURL(resolve, IMAGE_SIZE)
    );
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    await shareFile({ bytes, mimeType: 'image/png' }, `${machine.serialNo}.png`);
  }

  async function replace(): Promise<void> {
    const question = { title: t('label.replaceTitle'), message: t('label.replaceMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('label.replace'), danger: true }))) return;
    replacement.mutate(
      { params: { id: machine.id } },
      { onSuccess: () => toast(t('label.replaced')) }
    );
  }

  return (
    <Card>
      <QrCode
        value={machine.reportUrl}
        label={t('label.codeOf', { serialNo: machine.serialNo })}
        onDrawn={(svg) => void (drawing.current = svg)}
      />
      {edits && <ReachNotice reportUrl={machine.reportUrl} />}
      <InlineError error={output.error ?? replacement.error} />
      <Row wrap>
        <Button
          compact
          grow
          variant={edits ? 'primary' : 'outline'}
          icon="print-outline"
          label={t('label.printOne')}
          onPress={() => output.mutate(print)}
        />
        <Button
          compact
          grow
          variant="outline"
          icon="share-outline"
          label={t('label.share')}
          onPress={() => output.mutate(share)}
        />
      </Row>
      <Row wrap justify="center" gap="none">
        <Button
          compact
          variant="ghost"
          label={t('label.openPage')}
          onPress={() => void Linking.openURL(machine.reportUrl)}
        />
        {edits && (
          <Button
            compact
            variant="ghost"
            label={t('label.replace')}
            loading={replacement.isPending}
            onPress={() => void replace()}
          />
        )}
      </Row>
    </Card>
  );
}
