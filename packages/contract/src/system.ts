import { z } from 'zod';
import { route } from './route';

export const systemRoutes = {
  health: route({
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Answers 200 while the server and its database work',
    reply: z.object({ status: z.literal('ok') }),
  }),
  openApi: route({
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    summary: 'This API as an OpenAPI document',
    produces: 'file',
  }),
};
