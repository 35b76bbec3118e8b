import { type Day, type Kobo, ZERO_KOBO, addKobo, kobo, lagosDay } from '@naira/rules';
import { anyOf } from '../platform/database/tables.ts';
import type { Work } from '../platform/work.ts';
import { type Account, pocketIdOf } from './accounts.ts';
import type { Entry, TransactionRow, WalletRow } from './schema.ts';

export const LOCKED_FIELDS = [
  'userId',
  'balanceKobo',
  'sentKobo',
  'sentOn',
  'ownDailyLimitKobo',
  'bettingLimit',
  'debtDueOn',
  'isReferred',
] as const;
export type LockedWallet = Pick<WalletRow, (typeof LOCKED_FIELDS)[number]>;

interface Posting {
  from: Account;
  to: Account;
  amountKobo: Kobo;
  kind?: Entry['kind'];
}

const AMENDABLE = [
  'status',
  'failureReason',
  'sealedDelivery',
  'refundedKobo',
  'timeline',
  'nextCheckAt',
] as const;
type Amendment = Partial<Pick<TransactionRow, (typeof AMENDABLE)[number]>>;

/**
 * A database transaction that holds some wallets' locks, and the only way to move money. What it records is
 * written at the commit, so a query through `db` does not see it: add `concluded` and `recorded` where that matters.
 */
export interface Books extends Work {
  today: Day;
  recorded: readonly TransactionRow[];
  /** Transactions that became successful, failed or reversed here. */
  concluded: ReadonlySet<TransactionRow>;
  /** Customers whose wallet received money here, refunds included. */
  credited: ReadonlySet<string>;
  holds(userId: string): boolean;
  wallet(userId: string): Readonly<LockedWallet>;
  /** Reads pockets, so that they can be posted to and `pocketBalance` can answer. */
  loadPockets(ids: readonly string[]): Promise<void>;
  pocketBalance(id: string): Kobo;
  record(transaction: TransactionRow): void;
  amend(transaction: TransactionRow, changes: Amendment): void;
  post(transaction: { id: string; userId: string | null }, posting: Posting): void;
}

const WALLET_UPDATE = { key: 'userId', columns: ['balanceKobo', 'sentKobo', 'sentOn'] } as const;
const POCKET_UPDATE = { key: 'id', columns: ['balanceKobo'] } as const;
const TRANSACTION_UPDATE = { key: 'id', columns: AMENDABLE } as const;
const MONEY_TOPICS = ['home', 'wallet', 'transactions'];

export function openBooks(work: Work, lockedWallets: LockedWallet[]): Books {
  const wallets = new Map(lockedWallets.map((row) => [row.userId, row]));
  const pockets = new Map<string, { id: string; userId: string; balanceKobo: Kobo }>();
  const recorded: TransactionRow[] = [];
  const concluded = new Set<TransactionRow>();
  const credited = new Set<string>();
  // Read after the locks, so that one wallet's history is in order of time.
  const now = work.context.clock.now();
  const today = lagosDay(now);

  const wallet = (userId: string | null): LockedWallet =>
    wallets.get(userId ?? '') ?? fail(`The wallet of ${userId} is not locked`);
  const loadedPocket = (id: string): { userId: string; balanceKobo: Kobo } =>
    pockets.get(id) ?? fail(`Pocket ${id} is not loaded`);

  function changeBalance(userId: string | null, account: Account, byKobo: Kobo): void {
    const pocketId = pocketIdOf(account);
    if (account === 'wallet') {
      const row = wallet(userId);
      row.balanceKobo = addKobo(row.balanceKobo, byKobo);
      if (byKobo > 0) credited.add(row.userId);
      work.atCommit.update('wallets', WALLET_UPDATE, row);
    } else if (pocketId) {
      const row = loadedPocket(pocketId);
      if (row.userId !== wallet(userId).userId) fail(`Pocket ${pocketId} belongs to another customer`);
      row.balanceKobo = addKobo(row.balanceKobo, byKobo);
      work.atCommit.update('pockets', POCKET_UPDATE, row);
    }
  }

  function countAsSent(transfer: TransactionRow, byKobo: Kobo): void {
    const row = wallet(transfer.userId);
    row.sentKobo = addKobo(sentOnDay(row, today), byKobo);
    if (row.sentOn === null || row.sentOn < today) row.sentOn = today;
    work.atCommit.update('wallets', WALLET_UPDATE, row);
  }

  const ledger: Omit<Books, keyof Work> = {
    today,
    recorded,
    concluded,
    credited,
    holds: (userId) => wallets.has(userId),
    wallet,
    async loadPockets(ids) {
      const missing = ids.filter((id) => !pockets.has(id));
      if (missing.length === 0) return;
      const rows = await work.db.selectFrom('pockets').selectAll().where('id', '=', anyOf(missing)).execute();
      rows.forEach((row) => pockets.set(row.id, row));
    },
    pocketBalance: (id) => loadedPocket(id).balanceKobo,
    record(transaction) {
      recorded.push(transaction);
      if (transaction.status !== 'pending') concluded.add(transaction);
      if (transaction.type === 'transfer') countAsSent(transaction, transaction.amountKobo);
      work.atCommit.insert('transactions', transaction);
      work.changed(wallet(transaction.userId).userId, MONEY_TOPICS);
    },
    amend(transaction, changes) {
      if (changes.status) concluded.add(transaction);
      const isGivenBack = changes.status === 'failed' || changes.status === 'reversed';
      if (
        isGivenBack &&
        transaction.type === 'transfer' &&
        lagosDay(transaction.createdAt) === today &&
        wallet(transaction.userId).sentOn === today
      ) {
        countAsSent(transaction, kobo(-transaction.amountKobo));
      }
      Object.assign(transaction, changes);
      if (!recorded.includes(transaction))
        work.atCommit.update('transactions', TRANSACTION_UPDATE, transaction);
      work.changed(wallet(transaction.userId).userId, MONEY_TOPICS);
    },
    post({ id: transactionId, userId }, { from, to, amountKobo, kind = 'amount' }) {
      if (amountKobo === 0) return;
      changeBalance(userId, from, kobo(-amountKobo));
      changeBalance(userId, to, amountKobo);
      work.atCommit.insert('entries', {
        userId,
        transactionId,
        kind,
        source: from,
        destination: to,
        amountKobo,
        createdAt: now,
      });
    },
  };
  return Object.assign(ledger, work, { now });
}

/** Around midnight another node's clock may already be in the next day, and its count stands. */
export function sentOnDay(wallet: Pick<WalletRow, 'sentKobo' | 'sentOn'>, day: Day): Kobo {
  return wallet.sentOn !== null && wallet.sentOn >= day ? wallet.sentKobo : ZERO_KOBO;
}

function fail(message: string): never {
  throw new Error(message);
}
