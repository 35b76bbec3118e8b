import { type BodyOf, Refusal } from '@naira/contract';
import {
  type Config,
  SETTING_LABELS,
  changedSettings,
  configProblems,
  describeChanges,
  isSwitch,
  readSetting,
  showSetting,
  withSetting,
} from '@naira/rules';
import { type GuardedAction, propose } from '../../operations/approvals.ts';
import { logStaffAction } from '../../operations/staff-log.ts';
import { latestConfig } from '../../platform/config-store.ts';
import type { Context } from '../../platform/context.ts';
import type { StaffMember } from '../../platform/http/route.ts';
import { notFound } from '../../platform/not-found.ts';
import { refuseField } from '../../platform/refuse-field.ts';
import { lockConfig, saveConfig } from '../../platform/save-config.ts';
import { type Work, transact } from '../../platform/work.ts';

/** What its author saw, and what they made of it. */
interface Edit {
  before: Config;
  after: Config;
}

export const configChange: GuardedAction<Edit> = {
  kind: 'config',
  approverRole: 'operations',
  apply: (books, edit, { requestedBy, reason }) => saveEdit(books, edit, requestedBy, reason),
};

export async function changeConfig(
  context: Context,
  staff: StaffMember,
  { baseVersion, config: after, reason }: BodyOf<'POST /ops/v1/config/changes'>,
): Promise<string | null> {
  const { config: before } = await context.db
    .selectFrom('configVersions')
    .select('config')
    .where('version', '=', baseVersion)
    .executeTakeFirstOrThrow(notFound('version of the config'));
  const edit = { before, after };
  const paths = changedSettings(before, after);
  if (paths.length === 0) throw new Refusal('invalid_input', 'Nothing has been changed.');
  const summary = describeChanges(before, after).join('\n');

  if (!paths.every(isSwitch)) {
    merge((await latestConfig(context.db)).config, edit);
    return propose(context, staff, configChange, { subject: paths.join(), summary, reason, payload: edit });
  }
  return transact(context, async (work) => {
    await saveEdit(work, edit, staff.id, reason);
    logStaffAction(work, staff, { action: summary, subject: paths.join(), reason });
    return null;
  });
}

async function saveEdit(work: Work, edit: Edit, changedBy: string, reason: string): Promise<void> {
  await saveConfig(work, { config: merge(await lockConfig(work), edit), changedBy, reason });
}

/** Carries over only the settings that were edited, and refuses if someone else has since changed one of them. */
function merge(current: Config, { before, after }: Edit): Config {
  let merged = current;
  for (const path of changedSettings(before, after)) {
    if (showSetting(current, path) !== showSetting(before, path)) {
      const message = `“${SETTING_LABELS[path]}” has since been changed to ${showSetting(current, path)}. Start again from the current settings.`;
      throw new Refusal('conflict', message);
    }
    merged = withSetting(merged, path, readSetting(after, path));
  }

  const [problem] = configProblems(merged);
  if (problem) refuseField(`config.${problem.path}`, problem.message);
  return merged;
}
