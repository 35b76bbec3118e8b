import { Refusal } from '@naira/contract';
import { createContext } from '../app.ts';
import { addMember, findMember, issueSetupCode, lockStaff, parseMember } from '../identity/staff/members.ts';
import { logStaffAction } from '../operations/staff-log.ts';
import { openDatabase } from '../platform/database/open-database.ts';
import { createLog } from '../platform/log.ts';
import { readSettings } from '../platform/settings.ts';
import { StartupError } from '../platform/startup-error.ts';
import { type Work, transact } from '../platform/work.ts';

const NAME_AND_EMAIL = /^(?<name>[^<]+)<(?<email>[^>]+)>\s*$/;

/** Only the first two: after them, staff are added in the console, where a second person approves. */
export function createAdministrators(people: string[], dataDir: string): Promise<void> {
  return printSetupCodes(dataDir, async (work) => {
    const existing = await work.db
      .selectFrom('staff')
      .select('id')
      .where('role', '=', 'admin')
      .executeTakeFirst();
    if (existing)
      throw new StartupError(
        'There are administrators already. Add staff in the console, or use reset-staff.',
      );

    const lines: string[] = [];
    for (const person of people) {
      const { name, email } = NAME_AND_EMAIL.exec(person)?.groups ?? {};
      if (!name || !email) throw new StartupError(`Write "${person}" as "Name <email>".`);
      const member = parseMember({ name, email, role: 'admin' });
      const id = await addMember(work, member);
      logStaffAction(work, { id }, { action: 'Was made an administrator from the command line' });
      lines.push(`${member.email}  ${await issueSetupCode(work, id)}`);
    }
    return lines;
  });
}

/** For when too few administrators can sign in to approve a reset. */
export function resetStaff(email: string, dataDir: string): Promise<void> {
  return printSetupCodes(dataDir, async (work) => {
    const member = await findMember(work.db, email);
    if (!member) throw new StartupError(`Nobody on the staff has the email ${email}.`);
    logStaffAction(work, member, { action: 'Had their sign-in reset from the command line' });
    return [`${member.email}  ${await issueSetupCode(work, member.id)}`];
  });
}

async function printSetupCodes(dataDir: string, issue: (work: Work) => Promise<string[]>): Promise<void> {
  const settings = readSettings(process.env, dataDir);
  const log = createLog('warn');
  const database = await openDatabase(settings, log);
  try {
    const context = await createContext({ settings, log, database });
    const lines = await transact(context, (work) => lockStaff(work).then(() => issue(work)));
    await context.live.flush();
    console.log(
      ['Within three days, open /console, choose "I have a setup code" and enter:', ...lines].join('\n  '),
    );
  } catch (error) {
    throw error instanceof Refusal ? new StartupError(error.message) : error;
  } finally {
    await database.close();
  }
}
