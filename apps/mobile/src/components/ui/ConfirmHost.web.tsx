import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { useFeedbackStore } from '@/stores/feedback.store';
import { Button } from './Button';
import { Card } from './Card';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

export function ConfirmHost(): ReactElement | null {
  const t = useT();
  const question = useFeedbackStore((state) => state.question);
  if (!question) return null;

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    danger,
    answer,
  } = question;
  return (
    <Overlay label={title} onClose={() => answer(false)} style={styles.centre}>
      <Card padding="xl" style={styles.dialog}>
        <Text variant="heading" heading={2}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="small" color="secondary">
            {message}
          </Text>
        )}
        <Row wrap style={styles.actions}>
          <Button
            grow
            compact
            variant="outline"
            label={cancelLabel}
            onPress={() => answer(false)}
          />
          <Button
            grow
            compact
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
        </Row>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: { width: 360, maxWidth: '100%' },
  actions: { marginTop: space.sm },
});
