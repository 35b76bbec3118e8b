import type { MaskedParty, PublicReceipt, TransactionStatus, TransactionType } from '@naira/contract';
import { MINUTE_MS, formatCode, formatMoment, formatNaira, inLagos } from '@naira/rules';
import type { FileReply } from '../../platform/http/route.ts';
import { type Markup, type Verdict, html, page } from './page-frame.ts';

const VERDICTS: Record<TransactionStatus, Verdict> = {
  successful: {
    tone: 'good',
    title: 'Payment successful',
    advice: 'This receipt is real. Check that the amount, the time and who was paid are what you expect.',
  },
  pending: {
    tone: 'wait',
    title: 'Payment pending',
    advice: 'Do not hand over goods yet. The money has not been confirmed, and may go back to the sender.',
  },
  failed: {
    tone: 'bad',
    title: 'Payment failed',
    advice: 'Do not hand over goods. The money was never paid, whatever the receipt says.',
  },
  reversed: {
    tone: 'bad',
    title: 'Payment reversed',
    advice: 'Do not hand over goods. The money went back to the sender, whatever the receipt says.',
  },
};

const PAYMENTS: TransactionType[] = ['transfer', 'credit', 'bill'];
const OWN_MONEY: Verdict = {
  tone: 'aside',
  title: 'Not a payment to anyone',
  advice: 'This receipt is real, but it is only between the customer and us, such as savings or a loan.',
};

export function receiptPage(receipt: PublicReceipt, now: Date, isSandbox: boolean): FileReply {
  const { type, status, amountKobo, refundedKobo, createdAt, verificationCode } = receipt;
  const verdict = PAYMENTS.includes(type) ? VERDICTS[status] : OWN_MONEY;
  const isJustNow = now.getTime() - Date.parse(createdAt) < MINUTE_MS;
  const age = isJustNow ? 'just now' : inLagos(createdAt).toRelative({ base: inLagos(now) });
  return page(
    verdict,
    html`${isSandbox ? html`<p class="sandbox">Sandbox: play money only</p>` : ''}
      <section>
        <p class="amount">
          ${verdict.tone === 'bad' ? html`<s>${formatNaira(amountKobo)}</s>` : formatNaira(amountKobo)}
        </p>
        <dl>
          ${refundedKobo > 0 ? row('Refunded', formatNaira(refundedKobo)) : ''} ${partyRow('To', receipt.to)}
          ${partyRow('From', receipt.from)} ${row('When', formatMoment(createdAt), `Lagos time · ${age}`)}
          ${row('Code', formatCode(verificationCode))}
        </dl>
      </section>
      <nav><a href="/r/${verificationCode}">Check again</a><a href="/r">Check another</a></nav>
      <footer>
        True at ${formatMoment(now)}. Trust this page only when you open it on your own phone.
      </footer>`,
  );
}

export function formPage(): FileReply {
  const advice =
    'Type the code beside the QR code on a Naira Wallet receipt, to see if the money was really paid.';
  return page({ tone: 'plain', title: 'Check a receipt', advice }, form(''));
}

export function unknownCodePage(typedCode: string): FileReply {
  const advice =
    'No payment has this code. If it is typed correctly, the receipt is fake: do not hand over goods.';
  return page({ tone: 'bad', title: 'This receipt is not ours', advice }, form(typedCode), 404);
}

export function waitPage(advice: string, typedCode: string): FileReply {
  return page({ tone: 'wait', title: 'This receipt was not checked', advice }, form(typedCode), 429);
}

function partyRow(label: string, { name, bankName, numberEnding }: MaskedParty): Markup {
  return row(label, name, [bankName, numberEnding && `••••${numberEnding}`].filter(Boolean).join(' · '));
}

function row(label: string, value: string, note = ''): Markup {
  return html`<div>
    <dt>${label}</dt>
    <dd><bdi>${value}</bdi><small>${note}</small></dd>
  </div>`;
}

function form(typedCode: string): Markup {
  return html`<form action="/r">
    <label for="code">Receipt code</label>
    <input
      id="code"
      name="code"
      value="${typedCode}"
      placeholder="XXXX-XXXX-XXXX"
      required
      autocomplete="off"
      autocapitalize="characters"
      spellcheck="false"
    />
    <button>Check receipt</button>
  </form>`;
}
