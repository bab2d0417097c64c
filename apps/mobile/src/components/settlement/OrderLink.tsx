import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { sizes } from '@/constants/theme';

export const costsHref = (workOrderId: string): Href => `/orders/${workOrderId}?tab=costs`;

interface OrderLinkProps {
  id: string;
  number: string;
  customerName: string;
}

/** Leads to an order's costs from a row that holds other controls too. */
export function OrderLink({ id, number, customerName }: OrderLinkProps): ReactElement {
  return (
    <Touchable href={costsHref(id)} style={styles.link}>
      <Text variant="mono" color="accent" numberOfLines={1}>
        {number}
      </Text>
      <Text variant="small" color="secondary" numberOfLines={1}>
        {customerName}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, minWidth: 0, minHeight: sizes.target, justifyContent: 'center' },
});
