import '@mantine/charts/styles.css';
import { KOBO_PER_NAIRA, formatNaira, kobo } from '@naira/rules';

const COMPACT = new Intl.NumberFormat('en', { notation: 'compact', maximumFractionDigits: 1 });

/** Each point of a chart's data has a `label`. */
export const CHART_LOOK = {
  h: 180,
  dataKey: 'label',
  gridColor: 'var(--line)',
  textColor: 'var(--secondary)',
  tickLine: 'none',
  strokeDasharray: 0,
} as const;

/** For series that hold kobo. */
export const IN_NAIRA = {
  valueFormatter: (amount: number): string => formatNaira(kobo(Math.round(amount))),
  yAxisProps: {
    width: 58,
    tickFormatter: (amount: number): string => `₦${COMPACT.format(amount / KOBO_PER_NAIRA)}`,
  },
};
