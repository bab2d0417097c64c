import { bound, type InputProps } from '@/components/forms/Field';
import { PhotoSlots } from '@/components/media';

export const ReceiptField = bound<InputProps<string>>(({ label, error, value, onChange }) => (
  <PhotoSlots
    max={1}
    label={label}
    error={error}
    value={value ? [value] : []}
    onChange={([key = '']) => onChange(key)}
  />
));
