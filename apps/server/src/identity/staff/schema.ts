import type { StaffRole } from '@naira/contract';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    staff: StaffRow;
    staffSessions: { id: string; staffId: string; createdAt: Date };
  }
}

export interface StaffRow {
  id: string;
  email: string;
  name: string;
  role: StaffRole;
  passwordHash: string | null;
  sealedAuthenticatorKey: string | null;
  /** The time step of the last code accepted, so that none works twice. Null until enrolment is complete. */
  lastCodeStep: number | null;
  /** Set while a setup code can be used. `setupHolders` are the two administrators who each see half of it. */
  setupExpiresAt: Date | null;
  sealedSetupCode: string | null;
  setupHolders: string[] | null;
  disabledAt: Date | null;
  createdAt: Date;
}

export const staffSchema = `
create table staff (
  id uuid primary key,
  email text not null unique,
  name text not null,
  role text not null check (role in ('support', 'operations', 'admin')),
  password_hash text,
  sealed_authenticator_key text,
  last_code_step bigint,
  setup_expires_at timestamptz,
  sealed_setup_code text,
  setup_holders uuid[],
  disabled_at timestamptz,
  created_at timestamptz not null
);

create table staff_sessions (
  id uuid primary key,
  staff_id uuid not null references staff,
  created_at timestamptz not null
);
create index on staff_sessions (staff_id);
`;
