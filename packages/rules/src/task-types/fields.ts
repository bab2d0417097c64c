/** One value of a report. `Message` is the union of the message keys that name it. */
export interface FieldOf<Message extends string> {
  key: string;
  label: Message;
  /** A `time` is an instant, and a `number` is not negative unless it is `signed`. */
  kind: 'line' | 'paragraph' | 'number' | 'signed' | 'date' | 'time' | 'choice';
  options: readonly OptionOf<Message>[];
  unit?: string;
}

export interface OptionOf<Message extends string> {
  value: string;
  label: Message;
  tone?: Tone;
}

export interface ListOf<Message extends string> {
  key: string;
  label: Message;
  columns: readonly FieldOf<Message>[];
}

export type Tone = 'good' | 'warning' | 'bad' | 'muted';

export function field<const Key extends string>(
  key: Key,
  kind: FieldOf<string>['kind'] = 'line',
  unit?: string
): FieldOf<`task.field.${Key}`> {
  return { key, label: `task.field.${key}`, kind, options: [], unit };
}

export function choice<const Key extends string, const Value extends string>(
  key: Key,
  values: readonly Value[],
  tones: Partial<Record<NoInfer<Value>, Tone>> = {}
): FieldOf<`task.field.${Key}` | `task.option.${Value}`> {
  const options = values.map((value) => ({
    value,
    label: `task.option.${value}` as const,
    tone: tones[value],
  }));
  return { ...field(key, 'choice'), options };
}

export function list<const Key extends string, const Column extends FieldOf<string>>(
  key: Key,
  columns: readonly Column[]
): { key: string; label: `task.field.${Key}`; columns: readonly Column[] } {
  return { key, label: `task.field.${key}`, columns };
}
