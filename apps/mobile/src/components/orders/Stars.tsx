import type { ReactElement } from 'react';
import { Field } from '@/components/forms';
import { Icon, IconButton, Row } from '@/components/ui';
import { useT } from '@/hooks/useT';

const STARS = [1, 2, 3, 4, 5];

function starLook(star: number, value: number) {
  return star <= value
    ? ({ icon: 'star', color: 'warning' } as const)
    : ({ icon: 'star-outline', color: 'muted' } as const);
}

export function Stars({ value }: { value: number }): ReactElement {
  const t = useT();
  return (
    <Row gap="xs" accessible role="img" aria-label={t('order.stars', { count: value })}>
      {STARS.map((star) => {
        const { icon, color } = starLook(star, value);
        return <Icon key={star} name={icon} color={color} size={16} />;
      })}
    </Row>
  );
}

interface StarInputProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  error?: string;
}

export function StarInput({ label, value, onChange, error }: StarInputProps): ReactElement {
  const t = useT();
  return (
    <Field label={label} error={error}>
      <Row role="radiogroup" aria-label={label}>
        {STARS.map((star) => (
          <IconButton
            key={star}
            filled
            role="radio"
            aria-checked={star === value}
            label={t('order.stars', { count: star })}
            onPress={() => onChange(star)}
            {...starLook(star, value)}
          />
        ))}
      </Row>
    </Field>
  );
}
