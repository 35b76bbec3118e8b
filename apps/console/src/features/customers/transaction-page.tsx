import { Box } from '@mantine/core';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { Page } from '../../ui/page.tsx';
import { TransactionPanel } from '../../ui/transaction-panel.tsx';

export function TransactionPage(): ReactNode {
  const { id = '' } = useParams();
  return (
    <Page title="Transaction">
      <Box maw={920}>
        <TransactionPanel id={id} />
      </Box>
    </Page>
  );
}
