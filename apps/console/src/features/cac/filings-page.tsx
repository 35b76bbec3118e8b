import { CAC_KIND_WORDS, CAC_STATUSES, cacFilingName } from '@naira/rules';
import type { ReactNode } from 'react';
import { usePages } from '../../api/hooks.ts';
import { useFilter } from '../../ui/filters.tsx';
import { QueuePage } from '../../ui/queue-page.tsx';
import { Age } from '../../ui/values.tsx';
import { FilingDetail } from './filing-detail.tsx';

export function FilingsPage(): ReactNode {
  const [status, filter] = useFilter('status', CAC_STATUSES);
  const pages = usePages('GET /ops/v1/cac/filings', { query: { status } });
  return (
    <QueuePage
      title="CAC filings"
      hint="Check the documents, file with the CAC, and record its answer."
      filters={filter}

      path="/cac"
      pages={pages}
      empty={status === 'submitted' ? 'No new filing is waiting' : 'No filings here'}
      row={(filing) => ({
        title: cacFilingName(filing),
        aside: <Age since={filing.createdAt} />,
        text: `${CAC_KIND_WORDS[filing.kind].label} · ${filing.owner.name}`,
      })}
      detail={(id) => <FilingDetail id={id} />}
    />
  );
}
