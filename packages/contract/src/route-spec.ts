import type { TObject, TSchema } from 'typebox';

/** In rising order: each role can do all that the ones before it can. */
export const STAFF_ROLES = ['support', 'operations', 'admin'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

/**
 * Who may call a route. A staff role means that role or a higher one. `sandbox` takes the sandbox key or
 * an administrator's sign-in. A `webhook` route checks its sender itself, against the raw body.
 */
export type Access = 'public' | 'customer' | StaffRole | 'sandbox' | 'webhook';

export interface RouteSpec {
  summary: string;
  access: Access;
  /** Asks search engines to keep a public route's answers out of their index. */
  isUnlisted?: boolean;
  query?: TObject;
  body?: TSchema;
  /** Takes one file, in the multipart field `file`. */
  upload?: { maxBytes: number };
  /** A JSON schema, or the media types of a file. */
  response: TSchema | { files: string[] };
}

/** Keyed by method and path. A path parameter named `id`, or ending in `Id`, is a UUID. */
export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, RouteSpec>;

export function hasRole(held: StaffRole, needed: StaffRole): boolean {
  return STAFF_ROLES.indexOf(held) >= STAFF_ROLES.indexOf(needed);
}
