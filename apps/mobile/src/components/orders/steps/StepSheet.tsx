import type { ReactElement } from 'react';
import type { SheetAction } from '../detail/useOrderActions';
import type { OrderSheetProps } from '../order.utils';
import { DispatchSheet } from './DispatchSheet';
import { EditOrderSheet } from './EditOrderSheet';
import { RatingSheet } from './RatingSheet';
import { ReasonSheet } from './ReasonSheet';
import { TrackingSheet } from './TrackingSheet';
import { UpdateSheet } from './UpdateSheet';

export function StepSheet({
  action,
  ...sheet
}: OrderSheetProps & { action: SheetAction }): ReactElement {
  switch (action) {
    case 'dispatch':
    case 'redispatch':
      return <DispatchSheet {...sheet} />;
    case 'progress':
    case 'note':
      return <UpdateSheet kind={action} {...sheet} />;
    case 'decline':
      return <ReasonSheet kind="declined" {...sheet} />;
    case 'cancel':
      return <ReasonSheet kind="cancelled" {...sheet} />;
    case 'edit':
      return <EditOrderSheet {...sheet} />;
    case 'rate':
      return <RatingSheet {...sheet} />;
    case 'share':
      return <TrackingSheet {...sheet} />;
  }
}
