import { type Kobo, formatNairaShort, groupThousands, parseNaira } from '@naira/rules';

/** An amount as an `AmountField` holds it. */
export function amountText(amountKobo: Kobo): string {
  return formatNairaShort(amountKobo).replace('₦', '');
}

/**
 * What the field shows after an edit. A keystroke regroups the digits. Pasted text is read whole, and is left
 * as it came if it could mean two things (`5,00`), for the form to ask again.
 */
export function editAmount(before: string, after: string): string {
  const wasGroupedHere = before === regroup(before);
  if (wasGroupedHere && /^[\d,]*\.?\d*$/.test(after) && isKeystroke(before, after)) {
    // A typed comma stays for now: `5,000` will read well, and `5,50` must not become 550.
    const addsComma = after.length > before.length && after.replace(/,/g, '') === before.replace(/,/g, '');
    return addsComma ? after : regroup(after);
  }
  const amountKobo = parseNaira(after);
  const isBeingTyped = isKeystroke(before, after) && !/[km]$/i.test(after);
  return amountKobo === undefined || isBeingTyped ? after : amountText(amountKobo);
}

function regroup(text: string): string {
  return groupThousands(text.replace(/,/g, '').replace(/^0+(?=\d)/, ''));
}

/** Whether one character was added or removed. */
function isKeystroke(before: string, after: string): boolean {
  const [shorter, longer] = before.length < after.length ? [before, after] : [after, before];
  return Array.from(longer).some((_, index) => longer.slice(0, index) + longer.slice(index + 1) === shorter);
}
