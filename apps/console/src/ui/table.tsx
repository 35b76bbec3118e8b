import { Button, Center, Table } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Pages } from '../api/hooks.ts';
import { type Column, alignmentOf, cellOf } from './column.tsx';
import { Empty, Loaded } from './states.tsx';

interface TableProps<Row> {
  columns: Column<Row>[];
  /** What to say when there are no rows. */
  empty?: string;
  /** A last row, in bold. */
  total?: Row;
}

export function DataTable<Row>({
  rows,
  columns,
  empty = 'None',
  total,
}: TableProps<Row> & { rows: Row[] }): ReactNode {
  if (rows.length === 0) return <Empty title={empty} />;
  const cellsOf = (row: Row): ReactNode =>
    columns.map((column) => (
      <Table.Td key={column.title} ta={alignmentOf(column)}>
        {cellOf(column, row)}
      </Table.Td>
    ));
  return (
    <Table highlightOnHover verticalSpacing={7} style={{ overflowWrap: 'break-word' }}>
      <Table.Thead>
        <Table.Tr>
          {columns.map((column) => (
            <Table.Th key={column.title} ta={alignmentOf(column)}>
              {column.title}
            </Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {rows.map((row, index) => (
          <Table.Tr key={(row as { id?: string }).id ?? index}>{cellsOf(row)}</Table.Tr>
        ))}
        {total && <Table.Tr fw={600}>{cellsOf(total)}</Table.Tr>}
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
