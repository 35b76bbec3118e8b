import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useFeatures } from '../feature.ts';

export function TextLink({ to, children }: { to: string; children: ReactNode }): ReactNode {
  return (
    <Anchor component={Link} to={to}>
      {children}
    </Anchor>
  );
}

export function CustomerLink({ id, name }: { id: string; name: string }): ReactNode {
  return <TextLink to={`/customers/${id}`}>{name}</TextLink>;
}

/** Without an id there is no payment to open, so it is plain text. */
export function PaymentLink({ id, children }: { id: string | null; children: ReactNode }): ReactNode {
  return id ? <TextLink to={`/transactions/${id}`}>{children}</TextLink> : children;
}

/** Leads from a payment or an approval to what it is about, if some feature has a page for that. */
export function useSubjectLink(): (kind: string, id: string | null) => ReactNode {
  const features = useFeatures();
  return function subjectLink(kind, id) {
    const subject = features.find(({ subjects }) => subjects?.[kind])?.subjects?.[kind];
    return id && subject && <TextLink to={subject.pathOf(id)}>{subject.title}</TextLink>;
  };
}
