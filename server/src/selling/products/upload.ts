import multipart from '@fastify/multipart';
import { MAX_PHOTO_BYTES } from '@toptan/contract/listing';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../../http/api';
import { Refusal } from '../../refusal';

export async function acceptUploads(api: Api): Promise<void> {
  await api.register(multipart, { limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 } });
}

/** Room for a form's boundaries, headers and fields. */
const MAX_FORM_BYTES = MAX_PHOTO_BYTES + 64 * 1024;

const tooLarge = (): Refusal => new Refusal('TOO_LARGE', `A photo is at most ${MAX_PHOTO_BYTES / 1024 / 1024} MB`);
const notOneFile = (): Refusal => new Refusal('INVALID_REQUEST', 'Send one photo, as the file of a multipart form');

/** The bytes of a form's one file. The form is read to its end, so that a second file is refused, not dropped. */
export async function uploadedFile(request: FastifyRequest): Promise<Buffer> {
  // The parser would refuse it too, but only after the whole upload had arrived.
  if (Number(request.headers['content-length']) > MAX_FORM_BYTES) throw tooLarge();
  let bytes: Buffer | undefined;
  try {
    for await (const file of request.files()) bytes = await file.toBuffer();
  } catch (error) {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError ? tooLarge() : notOneFile();
  }
  if (!bytes) throw notOneFile();
  return bytes;
}
