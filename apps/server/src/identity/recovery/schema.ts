declare module '../../platform/database/tables.ts' {
  interface Tables {
    identityReviews: IdentityReviewRow;
  }
}

/** A request to restore access. It carries the asker's new password, so that approval lets in only the person reviewed. */
export interface IdentityReviewRow {
  id: string;
  userId: string;
  newPhone: string | null;
  /** Null once decided. */
  passwordHash: string | null;
  idNumberMatches: boolean | null;
  selfieId: string;
  decidedAt: Date | null;
  createdAt: Date;
}

export const recoverySchema = `
create table identity_reviews (
  id uuid primary key,
  user_id uuid not null references users,
  new_phone text,
  password_hash text,
  id_number_matches boolean,
  selfie_id uuid not null,
  decided_at timestamptz,
  created_at timestamptz not null
);
create index on identity_reviews (user_id);
`;
