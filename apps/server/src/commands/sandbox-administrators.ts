import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { hashPassword } from '../identity/passwords.ts';
import { lockStaff } from '../identity/staff/members.ts';
import type { Context } from '../platform/context.ts';
import { newId, randomCode } from '../platform/ids.ts';
import { transact } from '../platform/work.ts';

const PEOPLE = [
  { name: 'First Administrator', email: 'admin1@example.com' },
  { name: 'Second Administrator', email: 'admin2@example.com' },
];
const PASSWORD_LENGTH = 16;

/** Gives a new sandbox two administrators. Answers what to tell the person who started it. */
export function welcomeAdministrators(context: Context): Promise<string> {
  const path = join(context.settings.dataDir, 'secrets', 'console-passwords.txt');
  return transact(context, async (work) => {
    await lockStaff(work);
    if (await work.db.selectFrom('staff').select('id').where('role', '=', 'admin').executeTakeFirst()) {
      return existsSync(path) ? `\nThe console's passwords are in ${path}\n` : '';
    }

    let lines = '';
    for (const person of PEOPLE) {
      const password = randomCode(PASSWORD_LENGTH).toLowerCase();
      const passwordHash = await hashPassword(password);
      await work.db
        .insertInto('staff')
        .values({ ...person, id: newId(work.now), role: 'admin', passwordHash, createdAt: work.now })
        .execute();
      lines += `  ${person.email}  ${password}\n`;
    }
    // Before the commit, so that no administrator can exist whose password was lost.
    mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
    writeFileSync(path, lines, { mode: 0o600 });
    return `\nSign in to the console as either administrator, and approve their requests as the other:\n\n${lines}\nThese are kept in ${path}\n`;
  });
}
