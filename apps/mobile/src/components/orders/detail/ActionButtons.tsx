import { use, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Row } from '@/components/ui';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useT } from '@/hooks/useT';
import { actionIcons, type OrderAction } from './order-actions';
import { OrderActionsContext } from './useOrderActions';

interface ActionButtonProps {
  action: OrderAction;
  main?: boolean;
  compact?: boolean;
  grow?: boolean;
}

export function ActionButton({ action, main, compact, grow }: ActionButtonProps): ReactElement {
  const t = useT();
  const actions = use(OrderActionsContext);
  return (
    <Button
      compact={compact}
      variant={main ? 'primary' : 'outline'}
      icon={actionIcons[action]}
      label={t(action === 'edit' ? 'common.edit' : `order.do.${action}`)}
      loading={actions?.running === action}
      onPress={() => actions?.start(action)}
      style={grow && styles.grow}
    />
  );
}

export function PinnedActions(): ReactElement {
  const desk = useIsDesk();
  const pinned = use(OrderActionsContext)?.pinned ?? [];
  return (
    <Row wrap>
      {pinned.map((action) => (
        <ActionButton
          key={action}
          action={action}
          main={action === pinned.at(-1)}
          compact={desk}
          grow={!desk}
        />
      ))}
    </Row>
  );
}

export function OtherActions(): ReactElement | null {
  // The timer card holds the check-out.
  const others = use(OrderActionsContext)?.others.filter((action) => action !== 'checkOut') ?? [];
  if (others.length === 0) return null;
  return (
    <Row wrap>
      {others.map((action) => (
        <ActionButton key={action} action={action} compact grow />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
