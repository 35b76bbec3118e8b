import { foldText } from './typed-text.ts';

export interface Bank {
  code: string;
  name: string;
}

/** Another customer of ours, found by account or phone number. */
export const WALLET_BANK: Bank = { code: 'WALLET', name: 'Naira Wallet' };

/** Code, name, then the other names that people use. */
const BANK_ROWS: [string, string, ...string[]][] = [
  ['044', 'Access Bank', 'access'],
  ['063', 'Access Bank (Diamond)', 'diamond', 'access diamond'],
  ['120004', 'Airtel SmartCash', 'smartcash'],
  ['000037', 'Alternative Bank', 'altbank'],
  ['565', 'Carbon'],
  ['023', 'Citibank', 'citi'],
  ['050', 'Ecobank', 'eco'],
  ['51318', 'FairMoney'],
  ['070', 'Fidelity Bank', 'fidelity'],
  ['011', 'First Bank', 'fbn', 'first bank of nigeria', '1st bank'],
  ['214', 'First City Monument Bank', 'fcmb', 'first city monument', 'first city'],
  ['103', 'Globus Bank', 'globus'],
  ['100022', 'GoMoney'],
  ['058', 'Guaranty Trust Bank', 'gtbank', 'gtb', 'gtco', 'gt', 'guaranty trust', 'guarantee trust'],
  ['301', 'Jaiz Bank', 'jaiz'],
  ['082', 'Keystone Bank', 'keystone'],
  ['50211', 'Kuda'],
  ['303', 'Lotus Bank', 'lotus'],
  ['50515', 'Moniepoint', 'moneypoint'],
  ['120003', 'MTN MoMo', 'momo'],
  ['120001', '9PSB', '9 payment service bank'],
  ['561', 'Nova Bank', 'nova'],
  ['999992', 'OPay', 'paycom'],
  ['107', 'Optimus Bank', 'optimus'],
  ['100002', 'Paga'],
  ['999991', 'PalmPay'],
  ['104', 'Parallex Bank', 'parallex'],
  ['076', 'Polaris Bank', 'polaris', 'skye'],
  ['105', 'PremiumTrust Bank', 'premiumtrust'],
  ['101', 'Providus Bank', 'providus'],
  ['125', 'Rubies'],
  ['106', 'Signature Bank', 'signature'],
  ['51310', 'Sparkle'],
  ['221', 'Stanbic IBTC Bank', 'stanbic', 'stanbic ibtc', 'ibtc'],
  ['068', 'Standard Chartered Bank', 'standard chartered', 'stanchart'],
  ['232', 'Sterling Bank', 'sterling'],
  ['100', 'SunTrust Bank', 'suntrust'],
  ['302', 'TAJ Bank', 'taj'],
  ['032', 'Union Bank', 'union'],
  ['033', 'United Bank for Africa', 'uba'],
  ['215', 'Unity Bank', 'unity'],
  ['566', 'VFD'],
  ['035', 'Wema Bank', 'wema', 'alat'],
  ['057', 'Zenith Bank', 'zenith'],
];

export const BANKS: readonly Bank[] = BANK_ROWS.map(([code, name]) => ({ code, name }));

const NICKNAMES = new Map(BANK_ROWS.map(([code, , ...nicknames]) => [code, nicknames]));

/** Every spelling of a bank, as lower-case letters and digits run together. */
export function bankSpellings(bank: Bank): string[] {
  return [bank.name, ...(NICKNAMES.get(bank.code) ?? [])].map(runTogether);
}

/** Best first: an exact name or nickname, then names that start with the text, then names that hold it. */
export function searchBanks<Listed extends Bank>(banks: readonly Listed[], text: string): Listed[] {
  const wanted = runTogether(text);
  const rank = (bank: Bank): number => {
    const spellings = bankSpellings(bank);
    if (spellings.includes(wanted)) return 3;
    if (spellings.some((spelling) => spelling.startsWith(wanted))) return 2;
    return spellings.some((spelling) => spelling.includes(wanted)) ? 1 : 0;
  };
  return banks
    .map((bank) => ({ bank, rank: rank(bank) }))
    .filter((match) => match.rank > 0)
    .sort((one, other) => other.rank - one.rank)
    .map((match) => match.bank);
}

function runTogether(text: string): string {
  return foldText(text).replace(/[^a-z0-9]/g, '');
}
