import {
  errorReplySchema,
  id,
  type Language,
  type Route,
  type RouteBody,
  type RouteParams,
  type RouteQuery,
  type RouteReply,
} from '@after-sales/contract';
import { pickLanguage, translators, type Translate } from '@after-sales/locales';
import { can, officeRoles } from '@after-sales/rules';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import type { Actor, Context } from '../context';
import { Refusal } from '../errors';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | undefined;
  }
  interface FastifyContextConfig {
    contract?: Route;
  }
}

export interface Call<R extends Route> {
  actor: R['access'] extends 'public' ? undefined : Actor;
  params: RouteParams<R>;
  query: RouteQuery<R>;
  /** Undefined for a multipart request, whose parts the handler reads from `request`. */
  body: R extends { multipart: true } ? RouteBody<R> | undefined : RouteBody<R>;
  language: Language;
  t: Translate;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Answer<R extends Route> = R extends { reply: unknown }
  ? RouteReply<R>
  : R extends { produces: unknown }
    ? FastifyReply
    : void;

export interface Router {
  /** Guards, validates and answers one route. Its reply schema drops any field it doesn't name. */
  handle<R extends Route>(
    route: R,
    handler: (call: Call<R>) => Answer<R> | Promise<Answer<R>>
  ): void;
  socket(route: Route, handler: (actor: Actor, socket: WebSocket) => void): void;
  readonly routes: readonly Route[];
}

/** A domain's entry point: it adds its routes, hook listeners and jobs. */
export type Module = (router: Router, ctx: Context) => void;

export type Authenticate = (token: string) => Promise<Actor | undefined>;

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  // The second pass is slower, and tells a missing value from a wrong one.
  return parsed.success ? parsed.data : schema.parse(input, { reportInput: true });
}

function tokenOf({ headers }: FastifyRequest): string | undefined {
  // A browser's WebSocket cannot set headers, so it sends the token as a subprotocol.
  const credentials = headers.authorization ?? headers['sec-websocket-protocol'];
  return /^bearer[ ,]+([\w-]+)$/i.exec(credentials ?? '')?.[1];
}

function paramsSchemaOf(route: Route): z.ZodType {
  const names = route.path.match(/(?<=:)\w+/g) ?? [];
  const token = z.string().regex(/^[^\0]*$/);
  return z.object(
    Object.fromEntries(names.map((name) => [name, /^(id|key|.*Id)$/.test(name) ? id : token]))
  );
}

export function createRouter(
  server: FastifyInstance,
  ctx: Context,
  authenticate: Authenticate
): Router {
  const routes: Route[] = [];

  function optionsOf(route: Route): RouteShorthandOptions {
    routes.push(route);
    const { access } = route;
    return {
      config: { contract: route },
      // Read by the OpenAPI document only.
      schema: {
        summary: route.summary,
        tags: [route.path.split('/')[1] ?? ''],
        security: access === 'public' ? [] : [{ bearer: [] }],
        params: paramsSchemaOf(route),
        ...(route.query && { querystring: route.query }),
        ...(route.body && { body: route.body }),
        response: { ...(route.reply && { 200: route.reply }), '4xx': errorReplySchema },
      },
      // Before the body is read, so that a stranger's upload costs nothing.
      async onRequest(request) {
        if (access === 'public') return;
        const token = tokenOf(request);
        request.actor = token ? await authenticate(token) : undefined;
        if (!request.actor) throw new Refusal('signed_out');
        if (!can(request.actor.role, access)) throw new Refusal('forbidden');
      },
    };
  }

  return {
    routes,
    handle<R extends Route>(route: R, handler: (call: Call<R>) => Answer<R> | Promise<Answer<R>>) {
      const paramsSchema = paramsSchemaOf(route);
      // Compiled at its first use, so that the start doesn't wait for every route's.
      let replySchema: z.ZodType | undefined;
      const isSharedWrite =
        route.method !== 'GET' && !['account.use', 'media.upload'].includes(route.access);
      server.route({
        ...optionsOf(route),
        method: route.method,
        url: route.path,
        async handler(request, reply) {
          const { actor } = request;
          const params = paramsSchema.safeParse(request.params);
          if (!params.success) throw new Refusal('not_found');
          const readsOwnBody = route.multipart && request.isMultipart();
          const language = pickLanguage(request.headers['accept-language']);
          void reply.header('cache-control', 'no-store');
          const answer: unknown = await handler({
            actor,
            params: params.data,
            query: route.query && parseInput(route.query, request.query),
            body:
              route.body && !readsOwnBody ? parseInput(route.body, request.body ?? {}) : undefined,
            language,
            t: translators[language],
            request,
            reply,
          } as Call<R>);
          if (actor && isSharedWrite) {
            ctx.live.publish({ orgId: actor.orgId, roles: officeRoles }, { type: 'changed' });
          }
          if (route.produces) return reply;
          if (!route.reply) return reply.code(204).send();
          const checked = (replySchema ??= z.compile(route.reply)).safeParse(answer);
          if (checked.success) return checked.data;
          throw new Error(`The reply breaks its contract: ${z.prettifyError(checked.error)}`);
        },
      });
    },
    socket(route, handler) {
      server.get(route.path, { ...optionsOf(route), websocket: true }, (socket, { actor }) => {
        if (actor) handler(actor, socket);
      });
    },
  };
}
