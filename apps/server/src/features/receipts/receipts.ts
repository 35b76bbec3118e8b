import { Refusal } from '@naira/contract';
import type { Context, Feature } from '../../platform/context.ts';
import { type FileReply, route } from '../../platform/http/route.ts';
import { findReceipt } from './find-receipt.ts';
import { formPage, receiptPage, unknownCodePage, waitPage } from './pages.ts';

/** Lets anyone who is shown a receipt ask us whether it is true. */
export const receipts: Feature = {
  routes: [
    route('GET /v1/receipts/:verificationCode', async (context, { params, address }) => {
      const receipt = await findReceipt(context, params.verificationCode, address);
      if (!receipt) throw new Refusal('not_found', 'This receipt is not ours: no payment has that code.');
      return receipt;
    }),
    route('GET /r/:verificationCode', (context, { params, address }) =>
      pageFor(context, params.verificationCode, address),
    ),
    route('GET /r', (context, { query, address }) => pageFor(context, query.code ?? '', address)),
  ],
};

async function pageFor(context: Context, typedCode: string, address: string): Promise<FileReply> {
  if (typedCode.trim() === '') return formPage();
  try {
    const receipt = await findReceipt(context, typedCode, address);
    if (!receipt) return unknownCodePage(typedCode);
    return receiptPage(receipt, context.clock.now(), context.settings.mode === 'sandbox');
  } catch (error) {
    if (error instanceof Refusal && error.code === 'rate_limited') return waitPage(error.message, typedCode);
    throw error;
  }
}
