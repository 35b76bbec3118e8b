import type { IncomingHttpHeaders } from 'node:http';
import type { Readable } from 'node:stream';
import type { BodyOf, ParamsOf, QueryOf, ResponseOf, RouteName, Routes, StaffRole } from '@naira/contract';
import type { Context } from '../context.ts';

declare module '../context.ts' {
  interface Feature {
    routes?: Route[];
  }
}

export interface SignedInCustomer {
  userId: string;
  sessionId: string;
}

export interface StaffMember {
  id: string;
  name: string;
  role: StaffRole;
  sessionId: string;
}

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

export interface FileReply {
  contentType: string;
  body: Buffer | string | Readable;
  /** Offers the file as a download under this name. Without one it is shown in place. */
  fileName?: string;
  status?: number;
}

interface CallerByAccess extends Record<StaffRole, { staff: StaffMember }> {
  public: unknown;
  customer: SignedInCustomer;
  /** No member of staff when the sandbox key was used. */
  sandbox: { staff?: StaffMember };
  webhook: { rawBody: Buffer };
}

/** Already authenticated and validated against the contract. */
export type RouteRequest<Name extends RouteName> = {
  params: ParamsOf<Name>;
  query: QueryOf<Name>;
  body: BodyOf<Name>;
  headers: IncomingHttpHeaders;
  address: string;
} & CallerByAccess[Routes[Name]['access']] &
  (Routes[Name] extends { upload: object } ? { file: UploadedFile } : unknown);

export type RouteReply<Name extends RouteName> = ResponseOf<Name, FileReply>;

export interface Route {
  name: RouteName;
  handle: (context: Context, request: never) => unknown;
  /** Set for payments, whose sign-in is confirmed later, under the wallet's lock. */
  confirmsSignInItself?: boolean;
}

/** Serves one route of the contract, which says who may call it and what goes in and out. */
export function route<Name extends RouteName>(
  name: Name,
  handle: (
    context: Context,
    request: RouteRequest<Name>,
  ) => Promise<NoInfer<RouteReply<Name>>> | NoInfer<RouteReply<Name>>,
): Route {
  return { name, handle };
}

export const DONE = { done: true };
