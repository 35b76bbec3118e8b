import {
  type Day,
  addKobo,
  formatNaira,
  interestBy,
  interestCharges,
  lagosDay,
  startOfDay,
  subtractKobo,
  totalCharges,
} from '@naira/rules';
import { pocket } from '../../ledger/accounts.ts';
import type { Books } from '../../ledger/books.ts';
import { withBooks, withFreeWallets } from '../../ledger/locking.ts';
import { creditWallet } from '../../ledger/movements.ts';
import { notify } from '../../operations/notify.ts';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/tables.ts';
import type { Job } from '../../platform/due-work.ts';
import { newId } from '../../platform/ids.ts';
import type { Plan } from './plan-rows.ts';

/** Bounds both memory and how long a customer's payment can wait for their wallet. */
const PLANS_A_RUN = 200;
const PLAN_UPDATE = { key: 'id', columns: ['status', 'paidInterestKobo', 'paidOutKobo'] } as const;

interface DuePlan {
  id: string;
  userId: string;
  endDate: Day;
}

export const maturePlans: Job<Context> = {
  name: 'mature savings plans',
  async dueSince(context) {
    const [oldest] = await findDue(context, 1);
    return oldest && startOfDay(oldest.endDate);
  },
  async run(context) {
    const due = await findDue(context, PLANS_A_RUN);
    if (!due[0]) return 0;
    const act = (books: Books): Promise<number> => matureHeld(books, due);
    const matured = await withFreeWallets(
      context,
      due.map((plan) => plan.userId),
      act,
    );
    // With every wallet busy, wait for one, so that 0 is only answered when nothing is due.
    if (matured === 0) await withBooks(context, [due[0].userId], act);
    return due.length;
  },
};

function findDue({ db, clock }: Context, most: number): Promise<DuePlan[]> {
  return db
    .selectFrom('vaultPlans')
    .select(['id', 'userId', 'endDate'])
    .where('status', '=', 'active')
    .where('endDate', '<=', lagosDay(clock.now()))
    .orderBy('endDate')
    .orderBy('id')
    .limit(most)
    .execute();
}

async function matureHeld(books: Books, due: DuePlan[]): Promise<number> {
  const ids = due.filter((plan) => books.holds(plan.userId)).map((plan) => plan.id);
  // Read again under the locks, since another node may have paid them. By id alone, so that no plan scans all that is due.
  const rows = await books.db.selectFrom('vaultPlans').selectAll().where('id', '=', anyOf(ids)).execute();
  const plans = rows.filter((plan) => plan.status === 'active' && plan.endDate <= books.today);
  await books.loadPockets(ids);
  for (const plan of plans) mature(books, { ...plan, balanceKobo: books.pocketBalance(plan.id) });
  return plans.length;
}

function mature(books: Books, plan: Plan): void {
  const { id, userId, name } = plan;
  const interestKobo = interestBy(plan, plan.endDate);
  const amountKobo = addKobo(plan.balanceKobo, interestKobo);
  const charges = interestCharges(interestKobo, books.context.config.current());
  const paidOutKobo = subtractKobo(amountKobo, totalCharges(charges));
  books.atCommit.update('vaultPlans', PLAN_UPDATE, {
    id,
    status: 'matured',
    paidInterestKobo: interestKobo,
    paidOutKobo,
  });
  books.changed(userId, ['vault']);
  if (amountKobo === 0) return;

  const payout = { id: newId(books.now), userId };
  const parts = `${formatNaira(plan.balanceKobo)} saved and ${formatNaira(interestKobo)} interest`;
  books.post(payout, {
    from: 'savings_interest',
    to: pocket(id),
    amountKobo: interestKobo,
    kind: 'interest',
  });
  creditWallet(books, pocket(id), {
    ...payout,
    type: 'vault_out',
    category: 'maturity',
    amountKobo,
    charges,
    counterparty: { name },
    subjectId: id,
    narration: parts,
  });
  const tax = charges.length > 0 ? `, less ${formatNaira(totalCharges(charges))} withholding tax` : '';
  notify(books, {
    userId,
    title: 'Your savings have matured',
    text: `${name} paid ${formatNaira(paidOutKobo)} into your main balance: ${parts}${tax}.`,
    link: `/vault/${id}`,
  });
}
