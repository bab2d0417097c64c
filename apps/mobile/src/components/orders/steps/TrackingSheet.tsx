import { isFinished } from '@after-sales/rules';
import type { ReactElement } from 'react';
import { Share } from 'react-native';
import { QrCode } from '@/components/common/QrCode';
import { Button, Notice, Sheet, Text, toast } from '@/components/ui';
import { useCan } from '@/hooks/useCan';
import { useT } from '@/hooks/useT';
import type { OrderSheetProps } from '../order.utils';

const inBrowser = process.env.EXPO_OS === 'web';

export function TrackingSheet({ order, onClose }: OrderSheetProps): ReactElement | null {
  const t = useT();
  const isStaff = useCan()('order.seeInternal');
  const url = order.trackingUrl;
  if (!url) return null;
  const asksRating = isStaff && isFinished(order.status) && !order.ratedAt;

  const passOn = async (): Promise<void> => {
    try {
      if (!inBrowser) return void (await Share.share({ message: `${order.number} ${url}` }));
      await navigator.clipboard.writeText(url);
      toast(t('order.share.copied'));
    } catch {
      toast(t('order.share.copyByHand'), 'info');
    }
  };

  return (
    <Sheet
      title={t(asksRating ? 'order.share.askRating' : 'order.do.share')}
      subtitle={order.number}
      onClose={onClose}
      footer={
        <Button
          icon={inBrowser ? 'copy-outline' : 'share-outline'}
          label={t(inBrowser ? 'order.share.copy' : 'order.share.send')}
          onPress={() => void passOn()}
        />
      }
    >
      <Text variant="small" color="secondary">
        {t(asksRating ? 'order.share.scanToRate' : 'order.share.hint')}
      </Text>
      <QrCode value={url} size={200} label={t('order.share.code')} />
      <Text selectable variant="caption" color="secondary" align="center">
        {url}
      </Text>
      {asksRating && order.waitingSteps > 0 && (
        <Notice tone="warning" message={t('order.share.notSentYet')} />
      )}
    </Sheet>
  );
}
