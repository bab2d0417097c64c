import type { Language } from '@after-sales/contract';

export const localeTags: Record<Language, string> = { en: 'en-GB', zh: 'zh-CN' };

export interface Formats {
  /** A calendar date, which reads the same in every time zone. */
  date: (calendarDate: string) => string;
  /** The day of an instant, in the organisation's time zone. */
  day: (instant: string) => string;
  dateTime: (instant: string) => string;
  time: (instant: string) => string;
  money: (amount: string) => string;
}

interface Place {
  timeZone: string;
  currency: string;
}

const DAY = { year: 'numeric', month: 'short', day: 'numeric' } as const;
const CLOCK = { hour: '2-digit', minute: '2-digit', hour12: false } as const;

// Building an Intl formatter costs far more than using one.
const built = new Map<string, Formats>();

export function formatsFor(language: Language, { timeZone, currency }: Place): Formats {
  const key = `${language} ${timeZone} ${currency}`;
  const known = built.get(key);
  if (known) return known;

  const locale = localeTags[language];
  const dates = (options: Intl.DateTimeFormatOptions): ((value: string) => string) => {
    let formatter: Intl.DateTimeFormat | undefined;
    return (value) =>
      (formatter ??= new Intl.DateTimeFormat(locale, options)).format(new Date(value));
  };
  const money = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const formats: Formats = {
    date: dates({ ...DAY, timeZone: 'UTC' }),
    day: dates({ ...DAY, timeZone }),
    dateTime: dates({ ...DAY, ...CLOCK, timeZone }),
    time: dates({ ...CLOCK, timeZone }),
    money: (amount) => money.format(Number(amount)),
  };
  built.set(key, formats);
  return formats;
}
