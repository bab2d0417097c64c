import { UPLOAD_MAX_BYTES } from '@after-sales/contract';
import type { FastifyRequest } from 'fastify';
import { invalidField, Refusal } from '../errors';

/** Room for the multipart boundaries and a few small fields. */
const ENVELOPE_BYTES = 64 * 1024;

interface Upload {
  bytes: Buffer;
  fileName: string;
  /** The form's text fields, whether sent before or after the file. */
  fields: Record<string, unknown>;
}

/** The one file of a multipart request. */
export async function readUpload(
  request: FastifyRequest,
  maxBytes = UPLOAD_MAX_BYTES
): Promise<Upload> {
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) {
    throw new Refusal('too_large');
  }
  const fields = new Map<string, unknown>();
  let file: Omit<Upload, 'fields'> | undefined;
  try {
    for await (const part of request.parts({ limits: { fileSize: maxBytes, files: 1 } })) {
      if (part.type === 'field') fields.set(part.fieldname, part.value);
      else file = { bytes: await part.toBuffer(), fileName: part.filename };
    }
    if (file) return { ...file, fields: Object.fromEntries(fields) };
  } catch (error) {
    if ((error as { statusCode?: number }).statusCode === 413) throw error;
  }
  throw invalidField('file', 'validation.required');
}
