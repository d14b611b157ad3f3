import multipart from '@fastify/multipart';
import { MAX_PHOTO_BYTES } from '@toptan/contract/listing';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../../http/api';
import { Refusal } from '../../refusal';

export async function acceptUploads(api: Api): Promise<void> {
  await api.register(multipart, { limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 } });
}

const notOneFile = (): Refusal => new Refusal('INVALID_REQUEST', 'Send one photo, as the file of a multipart form');

/** The bytes of a form's one file. The form is read to its end, so that a second file is refused, not dropped. */
export async function uploadedFile(request: FastifyRequest): Promise<Buffer> {
  let bytes: Buffer | undefined;
  try {
    for await (const file of request.files()) bytes = await file.toBuffer();
  } catch (error) {
    if (!(error instanceof request.server.multipartErrors.RequestFileTooLargeError)) throw notOneFile();
    throw new Refusal('TOO_LARGE', `A photo is at most ${MAX_PHOTO_BYTES / 1024 / 1024} MB`);
  }
  if (!bytes) throw notOneFile();
  return bytes;
}
