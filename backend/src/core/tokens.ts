import { createHash, randomBytes } from 'node:crypto';

/** 128 random bits as 22 characters that are safe in a link. */
export function randomToken(): string {
  return randomBytes(16).toString('base64url');
}

export function sha256(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Time-ordered, so that new rows land at the end of their index. */
export { v7 as newId } from 'uuid';
