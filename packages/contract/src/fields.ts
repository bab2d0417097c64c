import { z } from 'zod';

// A custom error is the key of a message in the locales package.

export const id = z.guid().toLowerCase();
export const instant = z.iso
  .datetime({ offset: true })
  .refine((value) => value >= '1900' && value < '2200', 'validation.date');
export const calendarDate = z.iso
  .date()
  .refine((value) => value >= '1900' && value < '2200', 'validation.date');

// PostgreSQL cannot store NUL or half of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\p{Surrogate}]/u;

export function text(min: number, max: number) {
  return z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), 'validation.characters');
}

/** A field that may be left out, null or blank, as an untouched form control is. Blank is null. */
export function blankable<S extends z.ZodType>(schema: S) {
  const blankToNull = (value: z.input<S> | '' | null): unknown =>
    typeof value === 'string' && value.trim() === '' ? null : value;
  return z.preprocess(blankToNull, schema.nullable()).optional();
}

/** A whole number, sent as a number or typed into a text field. */
export function wholeNumber(min: number, max: number) {
  return z
    .union([z.number(), z.string()])
    .transform((value) => {
      if (typeof value === 'number') return value;
      const typed = value.normalize('NFKC').trim();
      return /^[+-]?\d+$/.test(typed) ? Number(typed) : NaN;
    })
    .pipe(z.int('validation.wholeNumber'))
    .pipe(z.int().min(min).max(max));
}

/** An exact decimal as a string. "1,5" and "1.5" are the same number. */
export function decimal({ places, min, max }: { places: number; min: number; max: number }) {
  return z
    .union([z.string(), z.number()])
    .transform((value) =>
      String(value)
        .normalize('NFKC')
        .trim()
        .replace(/[,。]/, '.')
        .replace(/^\+/, '')
        .replace(/^(-?)\./, '$10.')
    )
    .superRefine((value, context) => {
      const parts = /^-?\d{1,15}(?:\.(\d*?)0*)?$/.exec(value.slice(0, 40));
      const limit = { origin: 'number', inclusive: true, input: value } as const;
      if (value === '') context.addIssue({ code: 'custom', message: 'validation.required' });
      else if (!parts || value.length > 40 || value.endsWith('.'))
        context.addIssue({ code: 'custom', message: 'validation.number' });
      else if ((parts[1]?.length ?? 0) > places)
        context.addIssue({ code: 'custom', message: 'validation.places', params: { places } });
      else if (Number(value) < min) context.addIssue({ ...limit, code: 'too_small', minimum: min });
      else if (Number(value) > max) context.addIssue({ ...limit, code: 'too_big', maximum: max });
    });
}

const THOUSANDS = /^\s*\+?[1-9]\d{0,2}(,\d{3})+(\.\d*)?\s*$/;

/** For money and quantities, where "1,500" could be read two ways and so is refused. */
export function unambiguousDecimal(limits: Parameters<typeof decimal>[0]) {
  return z
    .union([z.string(), z.number()])
    .refine((typed) => !THOUSANDS.test(String(typed).normalize('NFKC')), 'validation.thousands')
    .pipe(decimal(limits));
}

export const price = unambiguousDecimal({ places: 2, min: 0, max: 10_000_000 });

export function normalisePhone(typed: string): string {
  return typed.normalize('NFKC').replace(/[\s()[\]\-.‐-―−\u200b-\u200f\u202a-\u202e]/g, '');
}

export const phone = z
  .string()
  .max(60)
  .overwrite(normalisePhone)
  .regex(/^\+?\d{6,20}$/, 'validation.phone');

export const email = z.string().trim().toLowerCase().max(254).check(z.email('validation.email'));

export const MAX_PHOTOS = 6;
export const photoKeys = z.array(id).max(MAX_PHOTOS);

/** A query-string switch. */
export const flag = z.union([z.boolean(), z.stringbool()]);

/** A query-string filter that takes one value, or several separated by commas. */
export function anyOf<const T extends readonly [string, ...string[]]>(values: T) {
  return z
    .string()
    .max(200)
    .transform((joined) => [...new Set(joined.split(','))])
    .pipe(z.array(z.enum(values)));
}
