import fs from 'node:fs/promises';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import {
  MAX_UPLOAD_BYTES,
  MEBIBYTE,
  mediaUploadSchema,
  type MediaUpload,
} from '../../domain/media';
import { HttpError, parseInput } from '../errors';
import type { UploadedFile } from '../services/mediaProcessing';
import { createStorageError } from '../services/mediaStorage';

const MAX_FILE_BYTES = Math.max(...Object.values(MAX_UPLOAD_BYTES));
const MAX_REQUEST_BYTES = MAX_FILE_BYTES + MEBIBYTE;
const LIMITS = { fileSize: MAX_REQUEST_BYTES, files: 1, fields: 10, fieldSize: 4096 };

const createSizeError = () => new HttpError('too_large', `file exceeds ${MAX_FILE_BYTES} bytes`);

function createFieldError(field: string, message: string): HttpError {
  return new HttpError('invalid_input', `Invalid ${field}`, { fields: { [field]: message } });
}

function throwUploadError(error: NodeJS.ErrnoException): never {
  if (error.syscall) throw createStorageError(error);
  if (error.code === 'LIMIT_FILE_SIZE') throw createSizeError();
  const field = error instanceof multer.MulterError ? error.field : undefined;
  throw createFieldError(field ?? 'body', error.message);
}

/** Streams a multipart upload to a temporary file that exists while `handleUpload` runs. */
export async function receiveUpload<Result>(
  { request, response }: { request: Request; response: Response },
  uploadDirectory: string,
  handleUpload: (upload: MediaUpload, file: UploadedFile) => Promise<Result>,
): Promise<Result> {
  if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES) throw createSizeError();

  await fs.mkdir(uploadDirectory, { recursive: true }).catch(throwUploadError);
  const parseMultipart = promisify(
    multer({ dest: uploadDirectory, limits: LIMITS }).single('file'),
  );
  await parseMultipart(request, response).catch(throwUploadError);

  const { file } = request;
  if (!file) throw createFieldError('file', 'Required');
  try {
    return await handleUpload(parseInput(mediaUploadSchema, request.body), file);
  } finally {
    await fs.rm(file.path, { force: true });
  }
}
