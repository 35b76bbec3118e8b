import type { IncomingHttpHeaders } from 'node:http';
import type { Access } from '@naira/contract';
import type { SignedInCustomer, StaffMember } from './route.ts';

export type Caller = Partial<SignedInCustomer> & { staff?: StaffMember };

/** A customer is their own live audience, and all staff share one. */
export interface Listener {
  personId: string;
  audience: string;
}

/** How the HTTP layer learns who is calling. Both functions refuse anyone else. */
export interface Gate {
  admit(access: Access, headers: IncomingHttpHeaders, options: { trustToken: boolean }): Promise<Caller>;
  admitListener(accessToken: string): Promise<Listener>;
}

export function personOf(caller: Caller | undefined): string | undefined {
  return caller?.userId ?? caller?.staff?.id;
}
