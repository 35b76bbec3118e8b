import type { Feature } from '../../platform/context.ts';
import { VAULT_CHECKS } from './audits.ts';
import { erasePlans, exportPlans, planBlockers } from './customer-data.ts';
import { customerRoutes } from './customer-routes.ts';
import { maturePlans } from './maturity.ts';
import { topUpPayment, withdrawalPayment } from './plan-payments.ts';
import { vaultSchema } from './schema.ts';
import { staffRoutes } from './staff-routes.ts';

export const vault: Feature = {
  migrations: { '200-vault': vaultSchema },
  payments: [topUpPayment, withdrawalPayment],
  dueWork: [maturePlans],
  audits: VAULT_CHECKS,
  routes: [...customerRoutes, ...staffRoutes],
  deletionBlockers: planBlockers,
  erase: erasePlans,
  exportData: exportPlans,
};
