import type { Case } from '@naira/contract';
import type { ReactNode } from 'react';
import { type ConsoleFeature, useFeatures } from '../../feature.ts';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { inWords } from '../../ui/values.tsx';

export function useKindOf(): (item: Case) => NonNullable<ConsoleFeature['caseKinds']>[string] {
  const features = useFeatures();
  return ({ kind }) =>
    features.flatMap(({ caseKinds }) => caseKinds?.[kind] ?? [])[0] ?? { title: inWords(kind) };
}

export function CaseStatus({ resolvedAt, approvalId }: Case): ReactNode {
  return <StatusBadge status={resolvedAt ? 'resolved' : approvalId ? 'awaiting_approval' : 'open'} />;
}
