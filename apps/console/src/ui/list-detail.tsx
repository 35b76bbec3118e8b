import { Group, SegmentedControl, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { MousePointerClick } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, useLocation, useNavigate, useParams, useSearchParams } from 'react-router';
import type { Pages } from '../api/hooks.ts';
import classes from './kit.module.css';
import { Empty, Loaded } from './states.tsx';
import { ShowMore } from './table.tsx';
import { inWords } from './values.tsx';

interface ListDetailProps<Item> {
  /** Such as `/cases`, for a page whose path is `cases/:id?`. */
  path: string;
  pages: Pages<Item>;
  row: (item: Item) => { title: ReactNode; aside?: ReactNode; text?: ReactNode };
  /** Reads its own item, so that a link to one outside the list still opens. */
  detail: (id: string) => ReactNode;
  empty: string;
}

/** A queue beside the item that is open. Put it directly in a `Page`. J and K step through it. */
export function ListDetail<Item extends { id: string }>({
  path,
  pages,
  row,
  detail,
  empty,
}: ListDetailProps<Item>): ReactNode {
  const { id: openId } = useParams();
  const { search } = useLocation();
  const navigate = useNavigate();
  const addressOf = ({ id }: Item): string => `${path}/${id}${search}`;

  function step(by: number): void {
    const items = pages.data ?? [];
    const next = items[items.findIndex(({ id }) => id === openId) + by];
    if (next && !document.querySelector('[role=dialog]')) void navigate(addressOf(next));
  }
  useHotkeys([
    ['j', () => step(1)],
    ['k', () => step(-1)],
  ]);

  function link(item: Item): ReactNode {
    const { title, aside, text } = row(item);
    return (
      <Link
        key={item.id}
        to={addressOf(item)}
        className={classes.item}
        aria-current={item.id === openId || undefined}
      >
        <Group justify="space-between" gap="xs" wrap="nowrap">
          <Text fw={600} truncate>
            {title}
          </Text>
          <Text component="div" c="dimmed" size="xs" flex="none">
            {aside}
          </Text>
        </Group>
        <Text component="div" c="dimmed" lineClamp={2}>
          {text}
        </Text>
      </Link>
    );
  }

  return (
    <div className={classes.split}>
      <nav className={classes.list} aria-label="List">
        <Loaded query={pages}>
          {(items) => (items.length > 0 ? items.map(link) : <Empty title={empty} />)}
        </Loaded>
        <ShowMore pages={pages} />
      </nav>
      <section key={openId} className={classes.detail} aria-label="Detail" tabIndex={0}>
        {openId ? (
          detail(openId)
        ) : (
          <Empty
            icon={MousePointerClick}
            title="Nothing is open"
            hint="Choose from the list, or step through it with J and K."
          />
        )}
      </section>
    </div>
  );
}

/** A choice kept in the address, such as `?status=open`, and the control for it. The first option is the default. */
export function useFilter<const Value extends string>(
  name: string,
  options: readonly [Value, ...Value[]],
): [Value, ReactNode] {
  const [params, setParams] = useSearchParams();
  const value = options.find((option) => option === params.get(name)) ?? options[0];
  const control = (
    <SegmentedControl
      aria-label={inWords(name)}
      size="xs"
      bg="var(--neutral-tint)"
      value={value}
      data={options.map((option: string) => ({ value: option, label: inWords(option) }))}
      onChange={(chosen) => setParams({ ...Object.fromEntries(params), [name]: chosen })}
    />
  );
  return [value, control];
}
