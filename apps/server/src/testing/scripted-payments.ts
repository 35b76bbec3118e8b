import type { Order, Outcome } from '../providers/payments-provider.ts';
import type { Providers } from '../providers/providers.ts';

type Answer = Outcome | Error | (() => Promise<Outcome>);

export interface ScriptedPayments {
  adaptProviders(providers: Providers): Providers;
  /** Answers for the coming calls, in order. When they run out the sandbox answers as usual. */
  sends: Answer[];
  requeries: Answer[];
  sent: Order[];
  requeried: Order[];
}

/** A payments provider whose next answers a test decides. */
export function scriptPayments(): ScriptedPayments {
  const script: ScriptedPayments = {
    sends: [],
    requeries: [],
    sent: [],
    requeried: [],
    adaptProviders: ({ payments, ...others }) => ({
      ...others,
      payments: {
        ...payments,
        transfer: (order) => answer(script.sends, script.sent, order, () => payments.transfer(order)),
        payBill: (order) => answer(script.sends, script.sent, order, () => payments.payBill(order)),
        requery: (order) => answer(script.requeries, script.requeried, order, () => payments.requery(order)),
      },
    }),
  };
  return script;
}

function answer(
  answers: Answer[],
  calls: Order[],
  order: Order,
  usual: () => Promise<Outcome>,
): Promise<Outcome> {
  calls.push(order);
  const next = answers.shift() ?? usual;
  if (next instanceof Error) return Promise.reject(next);
  return typeof next === 'function' ? next() : Promise.resolve(next);
}
