import { defineString } from 'firebase-functions/params';
import { onCall } from 'firebase-functions/v2/https';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { object, string, type InferType } from 'yup';

import { parseRequest } from '../../functions/src/callable/parseRequest';
import { requireUid } from '../../functions/src/callable/requireAccount';

const dataDirectory = defineString('DEV_DATA_DIRECTORY');

const mediaRequestSchema = object({
  operation: string()
    .oneOf(['put', 'get', 'remove'] as const)
    .required(),
  id: string().uuid().required(),
  contentBase64: string(),
}).required();

export type MediaRequest = InferType<typeof mediaRequestSchema>;

export interface MediaResponse {
  /** Present when a `get` found the file. */
  contentBase64?: string;
}

/** Renames a complete temporary file, so that a concurrent `get` never reads a partial one. */
async function replaceFile(filePath: string, contentBase64: string) {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, contentBase64, 'base64');
  await rename(temporaryPath, filePath);
}

/** The server side of `FakeMediaStore`. Files are at `{DEV_DATA_DIRECTORY}/media/{uid}/{id}`. */
export const accessFakeMedia = onCall(async (request): Promise<MediaResponse> => {
  const uid = requireUid(request);
  const { operation, id, contentBase64 = '' } = parseRequest(mediaRequestSchema, request.data);
  const filePath = path.join(dataDirectory.value(), 'media', uid, id);

  switch (operation) {
    case 'get':
      return existsSync(filePath) ? { contentBase64: await readFile(filePath, 'base64') } : {};
    case 'put':
      await replaceFile(filePath, contentBase64);
      return {};
    case 'remove':
      await rm(filePath, { force: true });
      return {};
  }
});
