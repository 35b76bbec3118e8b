import type { KycStatus } from '@naira/contract';

declare module '../platform/database/tables.ts' {
  interface Tables {
    users: UserRow;
    devices: DeviceRow;
    sessions: SessionRow;
  }
}

/** Change what checkout reads here (KYC status, PIN, freezes) only with the customer's wallet locked. */
export interface UserRow {
  id: string;
  phone: string;
  email: string;
  firstName: string;
  lastName: string;
  kycStatus: KycStatus;
  kycSubmittedAt: Date | null;
  kycNote: string | null;
  /** The last digits of the BVN or NIN, and a keyed hash of all of it. */
  bvnLast4: string | null;
  identityHash: string | null;
  passwordHash: string | null;
  pinHash: string | null;
  pinFailCount: number;
  pinLockedUntil: Date | null;
  /** Wrong PINs given to reset the password. Time never clears it. */
  recoveryPinFailCount: number;
  /** When the customer last signed in on a device that we did not know. */
  newDeviceAt: Date | null;
  biometricsEnabled: boolean;
  referralCode: string;
  referredBy: string | null;
  frozenByCustomerAt: Date | null;
  frozenByStaffAt: Date | null;
  deletionRequestedAt: Date | null;
  deletedAt: Date | null;
  createdAt: Date;
}

/** A device that has passed a code, and can sign in without another. */
interface DeviceRow {
  id: string;
  userId: string;
  keyHash: string;
  name: string;
  createdAt: Date;
}

/** One sign-in. Deleting the row ends it at once. */
export interface SessionRow {
  id: string;
  userId: string;
  deviceId: string;
  refreshHash: string;
  previousRefreshHash: string | null;
  pushToken: string | null;
  /** In real time, so that moving the sandbox clock signs nobody out. */
  expiresAt: Date;
  lastUsedAt: Date;
  createdAt: Date;
}

export const identitySchema = `
create table users (
  id uuid primary key references wallets,
  phone text not null,
  email text not null,
  first_name text not null,
  last_name text not null,
  kyc_status text not null check (kyc_status in ('pending', 'verified', 'rejected')),
  kyc_submitted_at timestamptz,
  kyc_note text,
  bvn_last4 text,
  identity_hash text,
  password_hash text,
  pin_hash text,
  pin_fail_count integer not null,
  pin_locked_until timestamptz,
  recovery_pin_fail_count integer not null,
  new_device_at timestamptz,
  biometrics_enabled boolean not null,
  referral_code text not null unique,
  referred_by uuid references users,
  frozen_by_customer_at timestamptz,
  frozen_by_staff_at timestamptz,
  deletion_requested_at timestamptz,
  deleted_at timestamptz,
  created_at timestamptz not null
);
create unique index one_open_account_a_phone on users (phone) where deleted_at is null;
create unique index one_verified_account_an_identity on users (identity_hash)
  where kyc_status = 'verified' and deleted_at is null;
create index on users (referred_by, id) where referred_by is not null;

create table devices (
  id uuid primary key,
  user_id uuid not null references users,
  key_hash text not null,
  name text not null,
  created_at timestamptz not null,
  unique (user_id, key_hash)
);

create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  device_id uuid not null unique references devices on delete cascade,
  refresh_hash text not null,
  previous_refresh_hash text,
  push_token text,
  expires_at timestamptz not null,
  last_used_at timestamptz not null,
  created_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (push_token) where push_token is not null;
`;
