import { withSetting } from '@naira/rules';
import type { Context } from './context.ts';
import { toJson } from './database/tables.ts';
import { LEVIES, LEVY_VARIABLES } from './levy-settings.ts';
import { lockConfig, saveConfig } from './save-config.ts';
import { transact } from './work.ts';

/** A choice is applied when it is new or has changed, so a restart never undoes what staff have approved since. */
export async function applyLevyChoices(context: Context): Promise<void> {
  const choices = context.settings.levyChoices;
  const chosen = LEVIES.filter((levy) => levy in choices);
  if (chosen.length === 0) return;

  await transact(context, async (work) => {
    const current = await lockConfig(work);
    const { levyChoices: applied } = await work.db
      .selectFrom('installation')
      .select('levyChoices')
      .executeTakeFirstOrThrow();
    const fresh = chosen.filter((levy) => choices[levy] !== applied[levy]);
    if (fresh.length === 0) return;

    const asSet = fresh.map((levy) => `${LEVY_VARIABLES[levy]}=${choices[levy] ? 'on' : 'off'}`);
    await saveConfig(work, {
      config: fresh.reduce(
        (config, levy) => withSetting(config, `levies.${levy}.on`, choices[levy]),
        current,
      ),
      reason: `The operator set ${asSet.join(', ')}`,
      changedBy: null,
    });
    await work.db
      .updateTable('installation')
      .set({ levyChoices: toJson({ ...applied, ...choices }) })
      .execute();
  });

  await context.config.reload();
  for (const levy of chosen.filter((levy) => context.config.current().levies[levy].on !== choices[levy])) {
    context.log.warn(`${LEVY_VARIABLES[levy]} is overruled by a later change in the console`);
  }
}
