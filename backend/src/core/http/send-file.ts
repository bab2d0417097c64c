import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

interface Download {
  content: Uint8Array | Readable;
  mime: string;
  /** Any text; it is escaped for the header. */
  fileName?: string;
}

export function sendFile(reply: FastifyReply, { content, mime, fileName }: Download): FastifyReply {
  if (fileName) {
    const escaped = encodeURIComponent(fileName).replace(/['()*]/g, '_');
    void reply.header('content-disposition', `attachment; filename*=UTF-8''${escaped}`);
  }
  return reply.type(mime).send(content);
}
