import type { OrderStatus, OrderType } from '@after-sales/contract';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from './theme';

export const statusLooks: Record<OrderStatus, { tone: Tone; icon: IconName }> = {
  new: { tone: 'warning', icon: 'file-tray-outline' },
  dispatched: { tone: 'info', icon: 'paper-plane-outline' },
  accepted: { tone: 'violet', icon: 'thumbs-up-outline' },
  on_site: { tone: 'cyan', icon: 'location-outline' },
  in_progress: { tone: 'orange', icon: 'construct-outline' },
  completed: { tone: 'success', icon: 'checkmark-circle-outline' },
  rated: { tone: 'emerald', icon: 'star-outline' },
  settled: { tone: 'slate', icon: 'receipt-outline' },
  cancelled: { tone: 'error', icon: 'close-circle-outline' },
};

export const orderTypeIcons: Record<OrderType, IconName> = {
  installation: 'cube-outline',
  repair: 'build-outline',
  upgrade: 'arrow-up-circle-outline',
  maintenance: 'water-outline',
  inspection: 'eye-outline',
  testing: 'speedometer-outline',
  training: 'school-outline',
  complaint: 'chatbubble-ellipses-outline',
};
