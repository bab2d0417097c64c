import { customType, numeric } from 'drizzle-orm/pg-core';

/** A moment in time. The driver reads it as an ISO 8601 string, which is how replies carry it. */
export const instant = customType<{ data: string }>({
  dataType: () => 'timestamp (3) with time zone',
});

/** An exact amount, read as a string such as "240.00". */
export const money = () => numeric({ precision: 16, scale: 2 });

/** Search words, written with `wordsOf` and matched with `hasWords`. */
export const words = customType<{ data: string }>({ dataType: () => 'tsvector' });
