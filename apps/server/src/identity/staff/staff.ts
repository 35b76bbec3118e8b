import type { Feature } from '../../platform/context.ts';
import { staffSchema } from './schema.ts';

export const staff: Feature = {
  migrations: { '045-staff': staffSchema },
};
