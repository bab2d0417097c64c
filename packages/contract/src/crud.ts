import type { z } from 'zod';
import type { Action } from './actions';
import { pageOf } from './lists';
import { route } from './route';

interface Resource {
  path: string;
  /** Singular, for the API's summaries. */
  noun: string;
  read: Action;
  edit: Action;
  entity: z.ZodType;
  query: z.ZodType;
  create: z.ZodType;
  update: z.ZodType;
}

/** The five routes of a plain resource. */
export function crudRoutes<const R extends Resource>(resource: R) {
  const { noun, read, edit } = resource;
  const all: R['path'] = resource.path;
  const one = `${all}/:id` as const;
  const reply: R['entity'] = resource.entity;
  const { query, create, update }: Pick<R, 'query' | 'create' | 'update'> = resource;
  return {
    list: route({
      method: 'GET',
      path: all,
      access: read,
      summary: `List or search: ${noun}`,
      query,
      reply: pageOf(reply),
    }),
    get: route({ method: 'GET', path: one, access: read, summary: `Read one ${noun}`, reply }),
    create: route({
      method: 'POST',
      path: all,
      access: edit,
      summary: `Create one ${noun}`,
      body: create,
      reply,
    }),
    update: route({
      method: 'PATCH',
      path: one,
      access: edit,
      summary: `Change one ${noun}`,
      body: update,
      reply,
    }),
    remove: route({ method: 'DELETE', path: one, access: edit, summary: `Delete one ${noun}` }),
  };
}
