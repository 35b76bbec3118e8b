import type { Feature } from '../platform/context.ts';
import { approvalsQueue } from './approvals.ts';
import { casesQueue } from './cases.ts';
import { operationsSchema } from './schema.ts';
import { failedMessagesQueue, sendMessages } from './send-messages.ts';

export const operations: Feature = {
  migrations: { '030-operations': operationsSchema },
  dueWork: [sendMessages],
  queues: [casesQueue, approvalsQueue, failedMessagesQueue],
};
