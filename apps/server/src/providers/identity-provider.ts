import type { Day } from '@naira/rules';

export interface IdentityClaim {
  idType: 'bvn' | 'nin';
  idNumber: string;
  firstName: string;
  lastName: string;
  birthDate: Day;
  selfieJpeg: Buffer;
}

export type IdentityVerdict =
  | { status: 'verified' }
  /** The reason is shown to the customer, so it never holds the registry's details. */
  | { status: 'rejected'; reason: string }
  /** The provider answered, but a person must decide. */
  | { status: 'needs_review'; reason: string };

export interface IdentityProvider {
  /** Throws when the provider cannot answer: an outage never rejects a customer. */
  verify(claim: IdentityClaim): Promise<IdentityVerdict>;
}
