import {
  type AmountRange,
  type Biller,
  MAX_AMOUNT_KOBO,
  formatNairaShort,
  formatPhone,
  isBillerOn,
  naira,
  objectToBillAmount,
} from '@naira/rules';
import type { ReactNode } from 'react';
import { useConfig } from '../../api';
import { useUser } from '../../state';
import {
  AmountField,
  Button,
  Chip,
  Chips,
  PickerField,
  SPACE,
  Segmented,
  SideScroll,
  Stack,
  TextField,
  amountText,
} from '../../ui';
import type { Choice } from './choice';
import type { BillForm } from './use-bill-form';

export interface BillFieldProps {
  form: BillForm;
  choice: Choice;
}

const MOST_BILLER_CHIPS = 4;
const USUAL_AMOUNTS = [100, 200, 500, 1_000, 2_000, 5_000, 10_000, 20_000].map(naira);
const KEYBOARDS = { phone: 'phone', digits: 'digits', text: 'id' } as const;

export function BillerField({
  label,
  billers,
  form,
  choice: { biller, likelyBiller },
}: BillFieldProps & { label: string; billers: Biller[] }): ReactNode {
  const config = useConfig();
  const options = billers.map((listed) => ({
    value: listed.code,
    label: listed.name,
    detail: isBillerOn(listed, config) ? listed.shortName : 'Unavailable for now',
  }));
  const hint =
    likelyBiller && likelyBiller !== biller
      ? `This looks like a number on ${likelyBiller.name}. Go on only if it has moved.`
      : undefined;
  const Chooser = billers.length > MOST_BILLER_CHIPS ? PickerField : Chips;
  return (
    <Chooser label={label} hint={hint} options={options} {...form.field('billerCode')} value={biller?.code} />
  );
}

export function CustomerIdField({ form, choice: { customerField } }: BillFieldProps): ReactNode {
  const ownPhone = useUser()?.phone ?? '';
  if (!customerField) return null;
  // Setting the biller too clears its error, which a phone's prefix may have just answered.
  const change = (customerId: string): void => form.fill({ customerId, billerCode: form.values.billerCode });
  const myNumber = (
    <Stack style={{ paddingRight: SPACE.sm }}>
      <Button label="My number" variant="plain" isSmall onPress={() => change(formatPhone(ownPhone))} />
    </Stack>
  );
  return (
    <TextField
      label={customerField.label}
      kind={KEYBOARDS[customerField.kind]}
      trailing={customerField.kind === 'phone' && !form.values.customerId && myNumber}
      {...form.field('customerId')}
      onChange={change}
    />
  );
}

export function BillAmountField({
  form,
  range,
}: {
  form: BillForm;
  range: AmountRange | undefined;
}): ReactNode {
  const usual = USUAL_AMOUNTS.filter((amountKobo) => !range || !objectToBillAmount(amountKobo, range));
  return (
    <>
      <AmountField hint={range && describeRange(range)} {...form.field('amount')} />
      <SideScroll>
        {usual.map((amountKobo) => (
          <Chip
            key={amountKobo}
            label={formatNairaShort(amountKobo)}
            onPress={() => form.set('amount', amountText(amountKobo))}
          />
        ))}
      </SideScroll>
    </>
  );
}

function describeRange({ minKobo, maxKobo }: AmountRange): string {
  const least = formatNairaShort(minKobo);
  return `${maxKobo === MAX_AMOUNT_KOBO ? `From ${least}` : `${least} to ${formatNairaShort(maxKobo)}`}. No fee.`;
}

export function QuantityField({ form, choice: { product, quantity } }: BillFieldProps): ReactNode {
  const options = Array.from({ length: product?.mostUnits ?? 1 }, (_, index) => ({
    value: index + 1,
    label: String(index + 1),
  }));
  if (options.length === 1) return null;
  return <Segmented label="Quantity" options={options} {...form.field('quantity')} value={quantity} />;
}
