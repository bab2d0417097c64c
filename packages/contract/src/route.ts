import type { z } from 'zod';
import type { Action } from './actions';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A parameter named `id`, `key` or `…Id` must be a UUID. */
  path: string;
  /** The row of the permission table that guards the route. */
  access: Action | 'public';
  summary: string;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request may be `multipart/form-data`, which the handler reads itself. */
  multipart?: true;
  /** A JSON reply. With neither this nor `produces`, the route answers 204. */
  reply?: z.ZodType;
  produces?: 'file' | 'page' | 'socket';
}

export function route<const R extends Route>(definition: R): R {
  return definition;
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type RouteParams<R extends Route> = Record<ParamNames<R['path']>, string>;
export type RouteQuery<R extends Route> = R extends { query: infer S } ? z.output<S> : undefined;
export type RouteBody<R extends Route> = R extends { body: infer S } ? z.output<S> : undefined;
export type RouteReply<R extends Route> = R extends { reply: infer S } ? z.output<S> : undefined;

/** What a caller passes: only the parts that the route has. */
export type RouteInput<R extends Route> = ([ParamNames<R['path']>] extends [never]
  ? unknown
  : { params: RouteParams<R> }) &
  (R extends { query: infer S } ? { query?: z.input<S> } : unknown) &
  (R extends { body: infer S } ? { body: z.input<S> } : unknown);

export interface AnyRouteInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
}

/** The route's path and query string for the given input. Empty query values are left out. */
export function routeUrl(target: Pick<Route, 'path'>, input: AnyRouteInput = {}): string {
  const path = target.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(input.params?.[name] ?? '')
  );
  const query = Object.entries(input.query ?? {})
    .flatMap(([name, value]) =>
      value == null || value === '' ? [] : [`${name}=${encodeURIComponent(value)}`]
    )
    .join('&');
  return query ? `${path}?${query}` : path;
}
