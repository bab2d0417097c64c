import { useEffect } from 'react';
import { Alert } from 'react-native';
import { useT } from '@/hooks/useT';
import { useFeedbackStore } from '@/stores/feedback.store';

/** Phones ask with the system's alert, which also shows above an open sheet. */
export function ConfirmHost(): null {
  const t = useT();
  const question = useFeedbackStore((state) => state.question);

  useEffect(() => {
    if (!question) return;
    const { title, message, confirmLabel, cancelLabel, danger, answer } = question;
    Alert.alert(title, message, [
      { text: cancelLabel ?? t('common.cancel'), style: 'cancel', onPress: () => answer(false) },
      {
        text: confirmLabel,
        style: danger ? 'destructive' : 'default',
        onPress: () => answer(true),
      },
    ]);
  }, [question, t]);

  return null;
}
