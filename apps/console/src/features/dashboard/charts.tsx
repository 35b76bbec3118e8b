import { AreaChart, BarChart, LineChart } from '@mantine/charts';
import type { Dashboard } from '@naira/contract';
import { formatShortDay } from '@naira/rules';
import type { ReactNode } from 'react';
import { CHART_LOOK, IN_NAIRA } from '../../ui/chart-look.ts';
import { Panel } from '../../ui/page.tsx';

const BY_DAY = { ...CHART_LOOK, xAxisProps: { interval: 6 } };

/** Of payments with an answer, rounded down so that one failure never reads as 100%. */
export function successRate({ successful, unpaid }: Dashboard['days'][number]): number | null {
  return successful + unpaid === 0 ? null : Math.floor((1000 * successful) / (successful + unpaid)) / 10;
}

function labelled(days: Dashboard['days']): Record<string, unknown>[] {
  return days.map((day) => ({ ...day, label: formatShortDay(day.day), rate: successRate(day) }));
}

export function VolumeChart({ days }: Dashboard): ReactNode {
  const series = [
    { name: 'inKobo', label: 'In', color: 'var(--good)' },
    { name: 'outKobo', label: 'Out', color: 'var(--gold)' },
  ];
  return (
    <Panel title="Volume" hint="Deposits and POS in; transfers and bills out">
      <BarChart
        {...BY_DAY}
        {...IN_NAIRA}
        data={labelled(days)}
        series={series}
        barChartProps={{ barGap: 0, title: 'Volume by day' }}
        withLegend
        legendProps={{ height: 28 }}
      />
    </Panel>
  );
}

export function SuccessChart({ days }: Dashboard): ReactNode {
  return (
    <Panel title="Success rate" hint="Transfers and bills that have an answer">
      <LineChart
        {...BY_DAY}
        data={labelled(days)}
        series={[{ name: 'rate', label: 'Delivered', color: 'var(--good)' }]}
        curveType="linear"
        dotProps={{ r: 2 }}
        valueFormatter={(rate) => `${rate}%`}
        yAxisProps={{
          width: 44,
          domain: [(lowest: number) => Math.min(80, Math.floor(lowest / 20) * 20), 100],
        }}
        lineChartProps={{ title: 'Success rate by day', margin: { top: 8, right: 8 } }}
      />
    </Panel>
  );
}

export function OwedChart({ days }: Dashboard): ReactNode {
  return (
    <Panel title="Owed to customers" hint="Wallets, savings, pending and suspense">
      <AreaChart
        {...BY_DAY}
        {...IN_NAIRA}
        data={labelled(days)}
        series={[{ name: 'owedKobo', label: 'Owed', color: 'var(--good)' }]}
        curveType="linear"
        withDots={false}
        areaChartProps={{ title: 'Money owed by day', margin: { top: 8, right: 8 } }}
      />
    </Panel>
  );
}
