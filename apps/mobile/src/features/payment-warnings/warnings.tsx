import {
  type Kobo,
  MINUTE_MS,
  type PayeeAddress,
  REPEAT_WARNING_MS,
  WALLET_BANK,
  addressKey,
  formatNairaShort,
} from '@naira/rules';
import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useApi } from '../../api';
import { useNow } from '../../state';
import { Notice } from '../../ui';

export function OutageWarning({ kind, code }: { kind: PayeeAddress['kind']; code?: string }): ReactNode {
  // Read while the form is filled in, so that the confirmation sheet opens with its warning.
  useApi('GET /v1/payees/just-paid');
  const outages = useApi('GET /v1/outages', {}, { isSaved: false, refetchInterval: MINUTE_MS }).data?.items;
  const outage = outages?.find((one) => one.kind === kind && one.code === code);
  if (!outage) return null;
  return (
    <Notice
      tone="pending"
      icon={TriangleAlert}
      title={`Payments to ${outage.name} are failing`}
      message="Many have failed or been slow just now. Wait if you can. If yours fails, your money comes back."
    />
  );
}

interface RepeatWarningProps {
  address: PayeeAddress;
  name?: string;
  amountKobo: Kobo;
}

export function RepeatWarning({ address, name, amountKobo }: RepeatWarningProps): ReactNode {
  const nowMs = useNow().getTime();
  const earlier = useApi('GET /v1/payees/just-paid').data?.items.find(
    (paid) =>
      paid.amountKobo === amountKobo &&
      // A customer of ours can be paid by account or by phone number.
      (addressKey(paid) === addressKey(address) ||
        (paid.code === WALLET_BANK.code && paid.code === address.code && paid.name === name)),
  );
  const agoMs = earlier ? nowMs - Date.parse(earlier.createdAt) : Infinity;
  if (!earlier || agoMs > REPEAT_WARNING_MS) return null;
  const when = agoMs < MINUTE_MS ? 'a moment ago' : `${Math.floor(agoMs / MINUTE_MS)} min ago`;
  const standing = earlier.isPending ? 'It is still pending and may go through.' : 'It went through.';
  return (
    <Notice
      tone="pending"
      icon={Copy}
      title="You just made this payment"
      message={`You paid ${formatNairaShort(amountKobo)} to ${earlier.name} ${when}. ${standing} Confirm only to pay a second time.`}
    />
  );
}
