import type { NamedPerson } from '@naira/contract';
import { type Kobo, formatCount } from '@naira/rules';
import type { ReactNode } from 'react';
import { CustomerLink } from './links.tsx';
import { Moment, Money } from './values.tsx';

/** A row without the value has an empty cell. */
type Reader<Row, Value> = (row: Row) => Value | null | undefined;

/** It draws its own `cell`, or names a kind of value that every table shows alike. */
export type Column<Row> = { title: string; align?: 'right' } & (
  | { cell: Reader<Row, ReactNode> }
  | { money: Reader<Row, Kobo> }
  | { count: Reader<Row, number> }
  | { moment: Reader<Row, string> }
  | { customer: Reader<Row, NamedPerson> }
);

export function alignmentOf<Row>(column: Column<Row>): 'right' | undefined {
  return 'money' in column || 'count' in column ? 'right' : column.align;
}

export function cellOf<Row>(column: Column<Row>, row: Row): ReactNode {
  if ('money' in column) return shown(column.money(row), (kobo) => <Money kobo={kobo} />);
  if ('count' in column) return shown(column.count(row), formatCount);
  if ('moment' in column) return shown(column.moment(row), (at) => <Moment at={at} />);
  if ('customer' in column)
    return shown(column.customer(row), ({ id, name }) => <CustomerLink id={id} name={name} />);
  return column.cell(row);
}

function shown<Value>(value: Value | null | undefined, show: (value: Value) => ReactNode): ReactNode {
  return value !== null && value !== undefined && show(value);
}
