import { BarChart, type BarChartSeries } from '@mantine/charts';
import type { ReactNode } from 'react';
import { CHART_LOOK, IN_NAIRA } from '../../ui/chart-look.ts';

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
      {...CHART_LOOK}
      {...IN_NAIRA}
      type="stacked"
      data={data}

      series={series}
      withLegend={series.length > 1}
      maxBarWidth={64}
    />
  );
}
