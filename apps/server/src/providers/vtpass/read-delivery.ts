import type { Deliverable, Delivery } from '../payments-provider.ts';
import { parsed } from '../provider-http.ts';
import { at, firstText, listAt, textAt } from '../read-json.ts';

/** Twenty digits, bare or in groups, that are not part of a longer number. */
const TOKEN = /(?<!\d[ -]?)(?:\d{20}(?!-?\d)|(?:\d{4}(?:[ -]\d{4}){4}|\d{5}(?:[ -]\d{5}){3})(?![ -]?\d))/;
const EXTRA_LABEL = /bonus|kct|key ?change/i;
const EXTRA_FIELDS = { kct1: 'Key change token 1', kct2: 'Key change token 2', bonusToken: 'Bonus token' };

/** Undefined when it cannot be read with certainty, which keeps the purchase pending and never refunds it. */
export function readDelivery(envelope: unknown, deliverable: Deliverable | null): Delivery | undefined {
  if (deliverable === 'token') return readTokens(envelope);
  const pins = deliverable === 'pins' ? readPins(envelope) : [];
  return pins.length > 0 ? { pins } : undefined;
}

function tokenIn(text: string | undefined): string | undefined {
  return TOKEN.exec(text ?? '')?.[0].replace(/\D/g, '');
}

function readTokens(envelope: unknown): Delivery | undefined {
  const token = ['token', 'Token', 'mainToken', 'purchased_code']
    .map((field) => tokenIn(textAt(envelope, field)?.split(EXTRA_LABEL)[0]))
    .find(Boolean);
  if (!token) return undefined;

  const extraTokens = Object.entries(EXTRA_FIELDS).flatMap(([field, label]) => {
    const inCode = textAt(envelope, 'purchased_code')
      ?.split(new RegExp(`${field.replace('Token', ' ?token')} *:`, 'i'))[1]
      ?.split(EXTRA_LABEL)[0];
    const extra = tokenIn(textAt(envelope, field)) ?? tokenIn(inCode);
    return extra ? [{ label, token: extra }] : [];
  });
  const units = firstText(envelope, ['units', 'Units', 'mainTokenUnits', 'PurchasedUnits']);
  return {
    token,
    units: units && /^[\d.,]+$/.test(units) ? `${units} kWh` : units,
    extraTokens: extraTokens.length > 0 ? extraTokens : undefined,
  };
}

function readPins(envelope: unknown): NonNullable<Delivery['pins']> {
  const listed = at(envelope, 'cards');
  const cards = (listAt(typeof listed === 'string' ? parsed(listed) : listed) ?? []).flatMap((card) => {
    const pin = textAt(card, 'Pin');
    return pin ? [{ pin, serial: textAt(card, 'Serial') ?? '' }] : [];
  });
  if (cards.length > 0) return cards;

  const lone = textAt(envelope, 'Pin');
  const written = lone ? `pin:${lone.replace(/^pin *:/i, '')}` : (textAt(envelope, 'purchased_code') ?? '');
  return written.split('||').flatMap((card) => {
    const pin = /pin *: *([\w-]{6,}) *(?:,|$)/i.exec(card)?.[1];
    return pin ? [{ pin, serial: /serial(?: no)? *: *([\w-]+)/i.exec(card)?.[1] ?? '' }] : [];
  });
}
