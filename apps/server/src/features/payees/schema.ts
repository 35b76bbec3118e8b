declare module '../../platform/database/tables.ts' {
  interface Tables {
    payeeMarks: PayeeMark;
  }
}

/** What a customer did with the payee of one payment. The name and number stay on the transaction alone. */
interface PayeeMark {
  userId: string;
  transactionId: string;
  /** Null hides the payee until they are paid again. */
  nickname: string | null;
  /** Set when the payee is a customer too. */
  payeeId: string | null;
}

export const payeesSchema = `
create table payee_marks (
  user_id uuid not null references users,
  transaction_id uuid not null,
  nickname text,
  payee_id uuid,
  primary key (user_id, transaction_id)
);
create index on payee_marks (payee_id) where payee_id is not null;
`;
