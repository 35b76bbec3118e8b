declare module '../../platform/database/tables.ts' {
  interface Tables {
    /** One marker a customer, so that a new notice costs its payment no extra write. */
    notificationReads: { userId: string; readId: string };
  }
}

export const notificationsSchema = `
create table notification_reads (
  user_id uuid primary key references users,
  read_id uuid not null
);
`;
