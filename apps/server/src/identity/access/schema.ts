declare module '../../platform/database/tables.ts' {
  interface Tables {
    challenges: ChallengeRow;
    passkeys: PasskeyRow;
  }
}

export type CodePurpose =
  'sign_up' | 'sign_in' | 'reset_pin' | 'reset_password' | 'unfreeze' | 'identity_review';

/** A one-time code. Deleting the row uses it up. */
export interface ChallengeRow {
  id: string;
  purpose: CodePurpose;
  /** For a sign-up, the id that the customer will have. */
  userId: string;
  phone: string;
  /** What was asked for, as JSON, kept until the code proves who asked. */
  sealedDetails: string;
  codeHash: string;
  wrongCodes: number;
  sentAt: Date;
  confirmedAt: Date | null;
}

export interface PasskeyRow {
  id: string;
  userId: string;
  credentialId: string;
  publicKey: string;
  counter: number;
  name: string;
  createdAt: Date;
}

export const accessSchema = `
create table challenges (
  id uuid primary key,
  purpose text not null,
  user_id uuid not null,
  phone text not null,
  sealed_details text not null,
  code_hash text not null,
  wrong_codes integer not null,
  sent_at timestamptz not null,
  confirmed_at timestamptz
);
create index on challenges (user_id);
create index on challenges (sent_at);

create table passkeys (
  id uuid primary key,
  user_id uuid not null references users,
  credential_id text not null unique,
  public_key text not null,
  counter bigint not null,
  name text not null,
  created_at timestamptz not null
);
create index on passkeys (user_id);
`;
