import type { Payee } from '@naira/contract';
import { BILL_CATEGORIES, formatCustomerId, formatPayeeNumber } from '@naira/rules';
import type { ReactNode } from 'react';
import type { BillDraft, Destination, TransferDraft } from '../../navigation';
import { Avatar, IconTile, lookOf } from '../../ui';

function numberOf({ kind, number }: Payee): string {
  return kind === 'bank' ? formatPayeeNumber(number) : formatCustomerId(number);
}

export function titleOf(payee: Payee): string {
  return payee.nickname ?? payee.name ?? numberOf(payee);
}

export function detailOf(payee: Payee): string {
  return `${payee.providerName} · ${numberOf(payee)}`;
}

/** What fits under an avatar: the nickname, a first name, or the end of a phone number. */
export function shortNameOf({ nickname, name, number }: Payee): string {
  if (nickname) return nickname;
  const [first = '', ...rest] = name?.trim().split(' ')[0] ?? `…${number.slice(-4)}`;
  return first + rest.join('').toLowerCase();
}

export function PayeeAvatar({ payee }: { payee: Payee }): ReactNode {
  const name = payee.nickname ?? payee.name;
  if (name) return <Avatar name={name} />;
  return <IconTile icon={lookOf({ type: 'bill', category: payee.category }).icon} isRound />;
}

export function transferTo({ code, number }: Payee): Partial<TransferDraft> {
  return { bankCode: code, accountNumber: number };
}

export function billFor({ code, number, productCode }: Payee): Partial<BillDraft> {
  return { billerCode: code, customerId: number, productCode: productCode ?? undefined };
}

export function formFor(payee: Payee): Destination {
  const category = BILL_CATEGORIES.find((known) => known === payee.category);
  return category ? ['PayBill', { category, ...billFor(payee) }] : ['SendMoney', transferTo(payee)];
}
