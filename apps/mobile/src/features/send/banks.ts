import {
  BANKS,
  type Bank,
  WALLET_BANK,
  isValidNuban,
  parseAccountNumber,
  parsePhone,
  usesPhoneAsAccount,
} from '@naira/rules';
import { useApi } from '../../api';

/** The provider's list, or the bundled one until that has been seen. Our own wallet comes first. */
export function useBanks(): Bank[] {
  const banks = useApi('GET /v1/banks').data?.items ?? BANKS;
  return [WALLET_BANK, ...banks.filter((bank) => bank.code !== WALLET_BANK.code)];
}

/** Whether the number, as typed, looks like one of this bank's. Only name resolution decides. */
export function isLikelyBank({ code }: Bank, typedNumber: string): boolean {
  if (code === WALLET_BANK.code || usesPhoneAsAccount(code)) return parsePhone(typedNumber) !== undefined;
  return isValidNuban(code, parseAccountNumber(typedNumber) ?? '');
}
