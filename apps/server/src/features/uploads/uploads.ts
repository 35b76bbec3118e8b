import { HOUR_MS } from '@naira/rules';
import { spendAttempt } from '../../platform/attempts.ts';
import type { Feature } from '../../platform/context.ts';
import { cleanPhoto } from '../../platform/files/clean-photo.ts';
import { readFile, storeFile } from '../../platform/files/file-store.ts';
import { route } from '../../platform/http/route.ts';

const UPLOADS = { what: 'uploads', most: 100, windowMs: HOUR_MS };

export const uploads: Feature = {
  routes: [
    route('POST /v1/uploads', async (context, { userId, query, file }) => {
      await spendAttempt(context, UPLOADS, userId);
      const bytes = await cleanPhoto(file.bytes);
      return {
        id: await storeFile(context, { userId, purpose: query.purpose, contentType: 'image/jpeg', bytes }),
      };
    }),
    route('GET /v1/uploads/:id', async (context, { userId, params }) => {
      const { contentType, bytes } = await readFile(context, { id: params.id, userId });
      return { contentType, body: bytes };
    }),
  ],
};
