import {
  type Kobo,
  type Objection,
  type Sender,
  WALLET_BANK,
  ZERO_KOBO,
  addKobo,
  objectToKobo,
  objectToSpending,
  objectToTransfer,
  totalCharges,
  transferAllowanceLeft,
  transferCharges,
} from '@naira/rules';
import { useConfig } from '../../api';
import { useToday, useUser, useWallet } from '../../state';

interface TransferRules {
  allowanceLeftKobo: Kobo;
  chargesOn: (amountKobo: Kobo) => Kobo;
  objectTo: (amountKobo: Kobo, bankCode: string) => Objection | undefined;
}

/** The server's own rules, applied to what the phone last knew. */
export function useTransferRules(): TransferRules {
  const config = useConfig();
  const wallet = useWallet();
  const today = useToday();
  const sender: Sender = {
    isVerified: useUser()?.kycStatus === 'verified',
    sentTodayKobo: wallet?.today === today ? wallet.sentTodayKobo : ZERO_KOBO,
    ownDailyLimitKobo: wallet?.ownDailyLimitKobo ?? null,
  };
  const chargesOn = (amountKobo: Kobo): Kobo => totalCharges(transferCharges(amountKobo, config));
  return {
    allowanceLeftKobo: transferAllowanceLeft(sender, config),
    chargesOn,
    objectTo: (amountKobo, bankCode) =>
      objectToTransfer(amountKobo, sender, config) ??
      (config.wholeNairaOnly && bankCode !== WALLET_BANK.code ? objectToKobo(amountKobo) : undefined) ??
      (wallet ? objectToSpending(addKobo(amountKobo, chargesOn(amountKobo)), wallet.balanceKobo) : undefined),
  };
}
