import { BarChart, type BarChartSeries } from '@mantine/charts';
import '@mantine/charts/styles.css';
import { formatNairaShort, kobo } from '@naira/rules';
import type { ReactNode } from 'react';

interface MoneyBarsProps {
  title: string;
  data: { label: string }[];
  /** Each names a field of `data` that holds kobo. */
  series: BarChartSeries[];
}

export function MoneyBars({ title, data, series }: MoneyBarsProps): ReactNode {
  return (
    <BarChart
      role="figure"
      aria-label={title}
      h={200}
      type="stacked"
      data={data}
      dataKey="label"
      series={series}
      withLegend={series.length > 1}
      maxBarWidth={64}
      yAxisProps={{ width: 84 }}
      valueFormatter={(value) => formatNairaShort(kobo(Math.round(value)))}
    />
  );
}
