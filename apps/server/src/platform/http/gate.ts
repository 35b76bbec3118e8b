import type { IncomingHttpHeaders } from 'node:http';
import type { Access } from '@naira/contract';
import type { SignedInCustomer, StaffMember } from './route.ts';

export type Caller = Partial<SignedInCustomer> & { staff?: StaffMember };

/** How the HTTP layer learns who is calling. Both functions refuse anyone else. */
export interface Gate {
  admit(access: Access, headers: IncomingHttpHeaders, options: { trustToken: boolean }): Promise<Caller>;
  /** The live audience of a customer's or staff member's token. */
  admitListener(accessToken: string): Promise<string>;
}
