import { MAX_PHOTOS } from '@after-sales/contract';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../core/context';
import { invalidField, Refusal } from '../../core/errors';
import { spendAttempt, type Limit } from '../../core/rate-limit';
import { cleanUpload, type CleanFile } from '../media/service';

const PHOTO_MAX_UPLOAD_BYTES = 25 * 1024 * 1024;
const FIELD_MAX_BYTES = 64 * 1024;

/** Decoding photos is work even when the report is then refused. */
const PHOTOS_PER_MACHINE: Limit = { attempts: 120, minutes: 60 };

export interface ReportForm {
  fields: Record<string, string>;
  photos: CleanFile[];
  /** What is wrong with the photos. The fields are read all the same, to be shown again. */
  refusal?: Refusal;
}

async function cleanPhoto(ctx: Context, machineId: string, bytes: Buffer): Promise<CleanFile> {
  await spendAttempt(ctx, `report photos ${machineId}`, PHOTOS_PER_MACHINE);
  const photo = await cleanUpload(ctx, bytes).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
  });
  if (photo?.mime === 'image/jpeg') return photo;
  throw new Refusal('unsupported_file', { photos: 'reportPage.notAPhoto' });
}

/** Each photo is shrunk as it arrives, so that only one is in memory at full size. */
export async function readReportForm(
  ctx: Context,
  request: FastifyRequest,
  machineId: string
): Promise<ReportForm> {
  const form: ReportForm = { fields: {}, photos: [] };
  const limits = { fileSize: PHOTO_MAX_UPLOAD_BYTES, fieldSize: FIELD_MAX_BYTES };
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'field') {
        form.fields[part.fieldname] = String(part.value);
        continue;
      }
      const bytes = await part.toBuffer();
      // A file input with nothing chosen still sends an empty part.
      if (bytes.length === 0 || form.refusal) continue;
      if (form.photos.length === MAX_PHOTOS) {
        form.refusal = invalidField('photos', 'reportPage.tooManyPhotos');
        continue;
      }
      try {
        form.photos.push(await cleanPhoto(ctx, machineId, bytes));
      } catch (error) {
        form.refusal = error instanceof Refusal ? error : new Refusal('unavailable');
      }
    }
  } catch (error) {
    const isTooLarge = (error as { statusCode?: number }).statusCode === 413;
    form.refusal = isTooLarge
      ? new Refusal('too_large', { photos: 'reportPage.photoTooLarge' })
      : new Refusal('invalid_input');
  }
  return form;
}
