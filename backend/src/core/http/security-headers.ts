import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../config';

const SELF = "'self'";

export async function addSecurityHeaders(
  server: FastifyInstance,
  settings: Settings
): Promise<void> {
  await server.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // The QR decoder is WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // React Native for Web writes its styles at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        // Photos and PDFs are fetched with the sign-in token and shown from memory.
        imgSrc: [SELF, 'blob:', 'data:'],
        connectSrc: [SELF, 'blob:', 'data:'],
        frameSrc: [SELF, 'blob:'],
        objectSrc: ['blob:'],
        workerSrc: [SELF, 'blob:'],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: [SELF],
      },
    },
    strictTransportSecurity: settings.PUBLIC_URL?.startsWith('https:')
      ? { includeSubDomains: false }
      : false,
  });
}
