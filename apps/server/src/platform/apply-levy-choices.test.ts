import { expect, test } from 'vitest';
import { secondApproval } from '../testing/second-approval.ts';
import { startTestServer, useTestServer } from '../testing/test-server.ts';

const env = { STAMP_DUTY: 'on', WITHHOLDING_TAX: 'off', NEW_DEVICE_LIMIT: 'on' };
const server = useTestServer({ env });

async function leviesAfterRestart(changes = {}) {
  const node = await startTestServer(server.database, { env: { ...env, ...changes } });
  const { levies } = await node.api('GET /v1/config').finally(() => node.stop());
  return Object.entries(levies)
    .flatMap(([levy, { on }]) => (on ? levy : []))
    .sort();
}

test("the operator's choices are recorded, and only a changed choice overrules the console", async () => {
  expect(await leviesAfterRestart()).toEqual(['newDeviceLimit', 'stampDuty']);

  const [asker, approver] = [await server.staff(), await server.staff()];
  const { version, config } = await asker.api('GET /ops/v1/config');
  config.levies.stampDuty.on = false;
  const body = { baseVersion: version, config, reason: 'The duty was repealed' };
  await secondApproval(approver, await asker.api('POST /ops/v1/config/changes', { body }));
  expect(await leviesAfterRestart()).toEqual(['newDeviceLimit']);
  expect(await leviesAfterRestart({ WITHHOLDING_TAX: 'on' })).toEqual(['newDeviceLimit', 'withholdingTax']);

  expect((await asker.api('GET /ops/v1/config/changes')).items.map(({ reason }) => reason)).toEqual([
    'The operator set WITHHOLDING_TAX=on',
    'The duty was repealed',
    'The operator set STAMP_DUTY=on, WITHHOLDING_TAX=off, NEW_DEVICE_LIMIT=on',
    'Defaults',
  ]);
});
