import { Button, Center, Table } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Pages } from '../api/hooks.ts';
import { Empty, Loaded } from './states.tsx';

export interface Column<Row> {
  title: string;
  cell: (row: Row) => ReactNode;
  /** Right for money and counts. */
  align?: 'right';
}

interface TableProps<Row> {
  columns: Column<Row>[];
  /** What to say when there are no rows. */
  empty: string;
}

export function DataTable<Row>({ rows, columns, empty }: TableProps<Row> & { rows: Row[] }): ReactNode {
  if (rows.length === 0) return <Empty title={empty} />;
  return (
    <Table highlightOnHover verticalSpacing={7} style={{ overflowWrap: 'break-word' }}>
      <Table.Thead>
        <Table.Tr>
          {columns.map(({ title, align }) => (
            <Table.Th key={title} ta={align}>
              {title}
            </Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {rows.map((row, index) => (
          <Table.Tr key={(row as { id?: string }).id ?? index}>
            {columns.map(({ title, cell, align }) => (
              <Table.Td key={title} ta={align}>
                {cell(row)}
              </Table.Td>
            ))}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

export function PagedTable<Row>({ pages, ...table }: TableProps<Row> & { pages: Pages<Row> }): ReactNode {
  return (
    <>
      <Loaded query={pages}>{(rows) => <DataTable rows={rows} {...table} />}</Loaded>
      <ShowMore pages={pages} />
    </>
  );
}

export function ShowMore({ pages }: { pages: Pages<unknown> }): ReactNode {
  if (!pages.hasNextPage) return null;
  return (
    <Center p="xs">
      <Button
        variant="default"
        size="xs"
        loading={pages.isFetchingNextPage}
        onClick={() => void pages.fetchNextPage()}
      >
        {pages.isFetchNextPageError ? 'That failed. Try again' : 'Show more'}
      </Button>
    </Center>
  );
}
