import {
  BETTING_NEEDS_KYC,
  BILL_CATEGORY_NAMES,
  billAmountRange,
  billPrice,
  billerOffMessage,
  findProduct,
  isBillerOn,
  objectToBillAmount,
  priceChangedMessage,
} from '@naira/rules';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useConfig } from '../../api';
import { useCheckout } from '../../checkout';
import { type ScreenProps, Slot, type Slots, useNavigator } from '../../navigation';
import { useUser } from '../../state';
import {
  BILL_LOOKS,
  Button,
  EmptyState,
  IconButton,
  Money,
  NameLookup,
  Notice,
  Row,
  Screen,
  Text,
} from '../../ui';
import { BettingLimitRow } from './betting-limit-row';
import { BillAmountField, BillerField, CustomerIdField, QuantityField } from './bill-fields';
import { billQuote } from './bill-quote';
import { WORDING, useCatalogue } from './catalogue';
import { readChoice, typedOver } from './choice';
import { ProductField } from './product-field';
import { TestValues } from './test-values';
import { useBillCustomer } from './use-bill-customer';
import { useBillForm } from './use-bill-form';

/** The one form for every bill. The catalogue decides which fields it has. */
export function BillScreen({ route }: ScreenProps<'PayBill'>): ReactNode {
  const { category } = route.params;
  const pay = useCheckout();
  const config = useConfig();
  const navigator = useNavigator();
  const lacksKyc = useUser()?.kycStatus !== 'verified' && category === 'betting';
  const { billers, latest } = useCatalogue(category);
  const form = useBillForm(category, billers, route.params);
  const choice = readChoice(billers, form.values);
  const { biller, product, customerId, quantity, amountKobo, isPriced } = choice;
  const { lookup, isAwaited } = useBillCustomer(choice);
  const customerName = lookup.data?.customerName ?? undefined;
  const range =
    biller && product && billAmountRange(biller, product, config, lookup.data?.minKobo ?? undefined);
  const isOff = biller !== undefined && !isBillerOn(biller, config);

  const review = form.submit(async () => {
    if (!biller || !product || !range || !amountKobo) return;
    if (isPriced) {
      const current = findProduct(
        (await latest()).find(({ code }) => code === biller.code) ?? biller,
        product.code,
      );
      const priceKobo = current && billPrice(current, quantity);
      if (priceKobo !== amountKobo) {
        return form.setError(
          'productCode',
          priceKobo ? priceChangedMessage(priceKobo) : 'That is no longer sold. Choose another.',
        );
      }
    } else {
      const objection = objectToBillAmount(amountKobo, range);
      if (objection) return form.setError('amount', objection.message);
    }
    pay(
      'POST /v1/bills',
      () => billQuote({ biller, product, customerId, customerName, quantity, amountKobo }),
      {
        warnings: (
          <Slot name="billWarnings" props={{ bill: { billerCode: biller.code, customerId, amountKobo } }} />
        ),
      },
    );
  });

  const title = BILL_CATEGORY_NAMES[category];
  if (billers.length === 0) {
    return (
      <Screen title={title} canRefresh>
        <EmptyState
          icon={BILL_LOOKS[category].icon}
          title="Not available for now"
          message="We can't take these payments at the moment. Please check again later."
        />
      </Screen>
    );
  }

  const slot: Slots['billFormTop'] = {
    category,
    draft: { billerCode: biller?.code, productCode: product?.code, customerId, amountKobo, quantity },
    resolvedName: customerName,
    fill: (draft) => form.fill(typedOver(form.values, draft)),
  };
  const fields = { form, choice };
  const wording = WORDING[category];
  const startsWithPhone = choice.customerField?.kind === 'phone';
  const hasTokens = billers.some(({ products }) => products.some(({ deliverable }) => deliverable));
  const productField = <ProductField key={biller?.code} label={wording.product} {...fields} />;
  const footer = (
    <>
      {isPriced && amountKobo !== undefined && (
        <Row justify="between">
          <Text color="secondary">{product?.name}</Text>
          <Money amountKobo={amountKobo} testID="bill-total" />
        </Row>
      )}
      <Button label="Continue" needsNetwork disabled={isAwaited || isOff || lacksKyc} onPress={review} />
    </>
  );

  return (
    <Screen
      title={title}
      hasUnsavedInput={form.isDirty && Boolean(form.values.customerId || form.values.amount)}
      actions={
        hasTokens && (
          <IconButton icon={KeyRound} label="Tokens and PINs" onPress={() => navigator.open('Tokens')} />
        )
      }
      footer={footer}
    >
      {lacksKyc && <Notice tone="pending" message={BETTING_NEEDS_KYC} />}
      <Slot name="billFormTop" props={slot} />
      {startsWithPhone && <CustomerIdField {...fields} />}
      <BillerField label={wording.biller} billers={billers} {...fields} />
      {isOff && <Notice tone="danger" message={billerOffMessage(biller)} />}
      {!isPriced && productField}
      {!startsWithPhone && <CustomerIdField {...fields} />}
      {!isOff && <NameLookup lookup={lookup} name={customerName} />}
      {isPriced ? productField : <BillAmountField form={form} range={range} />}
      <QuantityField {...fields} />
      {category === 'betting' && <BettingLimitRow />}
      <Slot name="billFormBottom" props={slot} />
      {config.mode === 'sandbox' && <TestValues choice={choice} billers={billers} fill={slot.fill} />}
    </Screen>
  );
}
