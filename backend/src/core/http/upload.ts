import { UPLOAD_MAX_BYTES } from '@after-sales/contract';
import type { FastifyRequest } from 'fastify';
import { invalidField, Refusal } from '../errors';

/** Room for the multipart boundaries and a few small fields. */
const ENVELOPE_BYTES = 64 * 1024;

/** The one file of a multipart request. */
export async function readUpload(
  request: FastifyRequest,
  maxBytes = UPLOAD_MAX_BYTES
): Promise<{ bytes: Buffer; fileName: string }> {
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) {
    throw new Refusal('too_large');
  }
  try {
    const part = request.isMultipart() && (await request.file({ limits: { fileSize: maxBytes } }));
    if (part) return { bytes: await part.toBuffer(), fileName: part.filename };
  } catch (error) {
    if ((error as { statusCode?: number }).statusCode === 413) throw error;
  }
  throw invalidField('file', 'validation.required');
}
