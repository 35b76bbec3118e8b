import { MEGABYTE } from '@naira/rules';
import { Closed, Id, OneOf } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';
import type { Static } from 'typebox';

export const PhotoPurpose = OneOf(['selfie', 'id_photo', 'signature', 'chat_photo']);
export type PhotoPurpose = Static<typeof PhotoPurpose>;

export const PHOTO_UPLOAD = { maxBytes: 10 * MEGABYTE };

export const uploadRoutes = {
  'POST /v1/uploads': {
    summary: 'Store a photo privately, for another request to name by its id',
    access: 'customer',
    query: Closed({ purpose: PhotoPurpose }),
    upload: PHOTO_UPLOAD,
    response: Closed({ id: Id }),
  },
  'GET /v1/uploads/:id': {
    summary: "One of the customer's own files",
    access: 'customer',
    response: { files: ['image/jpeg', 'application/pdf'] },
  },
} satisfies RouteTable;
