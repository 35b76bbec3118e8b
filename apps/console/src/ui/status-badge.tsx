import { Check, Clock, Minus, X } from 'lucide-react';
import type { ReactNode } from 'react';
import classes from './kit.module.css';
import type { Tone } from './theme.ts';
import { inWords } from './values.tsx';

const ICONS = { good: Check, waiting: Clock, bad: X, neutral: Minus };

const USUAL_TONES: [Tone, RegExp][] = [
  [
    'good',
    /^(successful|verified|approved|accepted|active|disbursed|repaid|settled|paid|completed|resolved)$/,
  ],
  ['waiting', /^(pending|waiting|awaiting|open|submitted|query|held)|review$/],
  ['bad', /^(failed|reversed|rejected|declined|overdue|frozen)$/],
];

/** A word and an icon, never colour alone. Common statuses know their tone. */
export function StatusBadge({ status, tone: given }: { status: string; tone?: Tone }): ReactNode {
  const tone = given ?? USUAL_TONES.find(([, words]) => words.test(status))?.[0] ?? 'neutral';
  const Icon = ICONS[tone];
  return (
    <span className={classes.badge} style={{ color: `var(--${tone})`, background: `var(--${tone}-tint)` }}>
      <Icon size={12} strokeWidth={2.5} />
      {inWords(status)}
    </span>
  );
}
