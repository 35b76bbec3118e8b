import type { Context } from './context.ts';

/** For each job that can tell, when its longest-waiting row fell due. */
export async function dueWorkLag(context: Context): Promise<{ name: string; dueSince: Date | undefined }[]> {
  const lags = [];
  for (const job of context.features.flatMap((feature) => feature.dueWork ?? [])) {
    if (job.dueSince) lags.push({ name: job.name, dueSince: await job.dueSince(context) });
  }
  return lags;
}
