import { router, useLocalSearchParams } from 'expo-router';

type Filters<Name extends string> = Partial<Record<Name, string>>;

/** Filters that live in the address, so that reload, Back and shared links keep them. */
export function useUrlFilters<const Name extends string>(
  names: readonly Name[]
): [filters: Filters<Name>, setFilters: (changes: Filters<Name>) => void] {
  const params = useLocalSearchParams();
  const given = names.flatMap((name) => {
    const value = params[name];
    return typeof value === 'string' && value !== '' ? [[name, value]] : [];
  });
  return [Object.fromEntries(given) as Filters<Name>, setFilters];
}

function setFilters(changes: Filters<string>): void {
  const entries = Object.entries(changes).map(
    ([name, value]) => [name, value || undefined] as const
  );
  router.setParams(Object.fromEntries(entries));
}

/** A value from the address, if it is one of those allowed. */
export function oneOf<const Value extends string>(
  allowed: readonly Value[],
  value: string | undefined
): Value | undefined {
  return allowed.find((candidate) => candidate === value);
}

/** The `sort` of the address, if it names one of the fields. */
export function sortOf<const Field extends string>(
  fields: readonly Field[],
  value: string | undefined
): Field | `-${Field}` | undefined {
  return oneOf([...fields, ...fields.map((field) => `-${field}` as const)], value);
}
