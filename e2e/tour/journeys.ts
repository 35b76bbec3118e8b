import { kobo, naira } from '@naira/rules';
import type { Page } from '@playwright/test';
import { DEMO_PASSWORD, DEMO_PIN, PEOPLE } from '../../apps/server/src/demo/cast.ts';
import { enterPin, pick } from '../support/app.ts';
import { choosePin, givePassword, newPhone, signInWithPassword, verifyAs } from '../support/identity.ts';
import { type Journey, type Step, arriveAt, backOut, exactly, see, tab, type } from './steps.ts';

const signInAs = (phone: string): Step[] => [
  (page) => page.goto('/'),
  (page) => signInWithPassword(page, phone, DEMO_PASSWORD),
  'Use this code',
  see('Main balance'),
];
const AS_OWNER = signInAs(PEOPLE.adaeze.phone);

const transferOf = (amount: string): Step[] => [
  type('Account number', '000 001 4579'),
  (page) => pick(page, 'Bank', 'First Bank', 'fbn'),
  type('Amount', amount),
  type('Narration', 'Two crates of eggs'),
  see(/^IBRAHIM/),
];

const goOffline = (page: Page): Promise<void> => page.context().setOffline(true);

/** Every screen of the app, in journeys that can run side by side against the demo. */
export const JOURNEYS: Record<string, Journey> = {
  payments: {
    home: AS_OWNER,
    'receipt-token': [/^Ikeja Electric/],
    'receipt-share': [exactly('Share')],
    'receipt-pending': [tab('Home'), /Pending/],
    send: [tab('Home'), exactly('Send')],
    'send-errors': ['Continue'],
    'send-bank': ['Bank:'],
    'send-filled': [exactly('Close'), ...transferOf('3000')],
    'send-confirm': ['Continue'],
    'send-pin': ['Confirm', (page) => enterPin(page, DEMO_PIN.slice(0, 2))],
    'new-schedule': [exactly('Close'), 'Schedule or repeat'],
    airtime: [tab('Home'), 'Airtime'],
    data: [tab('Home'), 'Data', 'My number'],
    electricity: [tab('Home'), 'Electricity'],
    tokens: ['Tokens and PINs'],
    cable: [tab('Home'), 'Cable TV', /GOtv/],
    betting: [tab('Home'), 'Betting'],
    'exam-pins': [tab('Home'), 'Exam PINs'],
    rewards: [tab('Home'), 'Rewards'],
    transactions: [tab('Home'), 'See all'],
    'transactions-filter': ['Filter'],
    chat: [tab('Home'), 'Chat with support'],
    notifications: [tab('Home'), 'Notifications'],
  },
  products: {
    vault: [...AS_OWNER, tab('Vault')],
    plan: [/Chidera/],
    'plan-edit': ['Edit plan'],
    'plan-top-up': [exactly('Back'), 'Top up'],
    'plan-withdraw': [exactly('Back'), 'Withdraw'],
    'plan-new': [tab('Vault'), 'New plan'],
    loans: [tab('Loans')],
    loan: [/Repaid|repaid/],
    'loan-repay': [exactly('Repay')],
    'loan-apply': [tab('Loans'), 'Apply for a loan'],
    'guarantor-requests': [tab('Loans'), 'Guarantor requests'],
    'past-loans': [tab('Loans'), 'Past loans'],
    business: [tab('Business')],
    terminal: ['Front counter'],
    'terminal-sales': ['See all'],
    'trading-day': [exactly('Back'), /\d+ sales?/],
    'terminal-link': [tab('Business'), 'Link a terminal'],
    filing: [tab('Business'), /(BN|RC) ?\d/],
    'filing-new': [tab('Business'), 'New filing'],
    'filing-business': [
      type('First choice of name', 'Okafor Drinks'),
      type('Second choice of name', 'Ada Drinks'),
      'Continue',
    ],
    'filing-people': [
      type('Nature of business', 'Soft drinks'),
      type('Business address', '14 Allen Avenue, Ikeja, Lagos'),
      'Continue',
    ],
    'counter-pin': [tab('Business'), 'Start counter mode'],
    counter: [(page) => enterPin(page, DEMO_PIN), see('Listening')],
  },
  settings: {
    me: [...AS_OWNER, tab('Me')],
    profile: [/Adaeze Okafor/],
    statement: [tab('Me'), 'Statements'],
    insight: [tab('Me'), 'Monthly insight'],
    bills: [tab('Me'), 'Bills and tokens'],
    schedules: [tab('Me'), 'Scheduled payments'],
    schedule: [/₦/],
    'schedule-edit': ['Change schedule'],
    payees: [tab('Me'), 'Saved payees'],
    freeze: [tab('Me'), 'Freeze my money'],
    'change-pin': [tab('Me'), 'Change PIN'],
    'sign-in-methods': [tab('Me'), 'Sign-in and unlock'],
    password: ['Change password'],
    devices: [tab('Me'), 'Devices'],
    'daily-limit': [tab('Me'), 'Daily limit'],
    'betting-limit': [tab('Me'), 'Betting limit'],
    'data-copy': [tab('Me'), 'A copy of my data'],
    deletion: [tab('Me'), 'Request data deletion'],
    lock: [(page) => page.goto('/'), see(/^Welcome back/)],
    'lock-password': ['Password or passkey'],
    'forgot-pin': [exactly('Close'), 'Forgot PIN'],
  },
  newcomer: {
    welcome: [(page) => page.goto('/'), see('Create account')],
    'sign-in': ['Sign in'],
    'forgot-password': ['Forgot password'],
    'identity-review': [/identity review|Lost your number/],
    'sign-up': [backOut, 'Create account'],
    code: [
      (page) => page.getByRole('textbox', { name: 'Phone number' }).fill(newPhone()),
      type('First name', 'Olúwadámilọ́lá'),
      type('Last name', 'Chukwuemeka-Abdulrahman'),
      type('Email', 'dami@example.com'),
      'Continue',
      see('Enter your code'),
    ],
    secure: ['Use this code', see('Choose how you sign in')],
    kyc: [(page) => givePassword(page), see('Verify your identity')],
    'set-pin': [(page) => verifyAs(page, 'Verifies'), see('Choose 4 digits')],
    'empty-home': [(page) => choosePin(page, '2580'), see('Main balance')],
    'empty-transactions': ['See all'],
    'empty-chat': [tab('Home'), 'Chat with support'],
    'empty-rewards': [tab('Home'), 'Rewards'],
    'empty-vault': [tab('Vault')],
    'empty-loans': [tab('Loans')],
    'empty-business': [tab('Business')],
    'empty-me': [tab('Me')],
    'empty-schedules': ['Scheduled payments'],
    'empty-insight': [tab('Me'), 'Monthly insight'],
    'empty-deletion': [tab('Me'), 'Request data deletion'],
  },
  extremes: {
    'rich-home': [
      async (page, server) => {
        const names = { firstName: 'Olúwadámilọ́lá', lastName: 'Chukwuemeka-Abdulrahman' };
        const customer = await server.customer({ ...names, password: DEMO_PASSWORD });
        await server.deposit(customer, kobo(99_999_999_999));
        await customer.transfer({ amountKobo: naira(999_000), narration: 'Building materials' });
        await arriveAt(page, server, signInAs(customer.phone));
      },
    ],
    'rich-receipt': ['Ngozi Eze'],
    'rich-confirm': [tab('Home'), exactly('Send'), ...transferOf('999.99'), 'Continue'],
    'closing-payout': [tab('Me'), 'Request data deletion', 'Choose where to send it'],
    'failed-read': [
      tab('Me'),
      (page) => page.route('**/v1/devices', (route) => route.abort()),
      'Devices',
      see("This didn't load"),
    ],
    'offline-home': [tab('Home'), goOffline, see('Last known balance')],
    'offline-receipt': ['IBRAHIM'],
    'offline-vault': [tab('Vault')],
  },
};
