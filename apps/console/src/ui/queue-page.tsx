import { Button, Group, Text } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { MousePointerClick } from 'lucide-react';
import { type ReactNode, useEffect, useRef } from 'react';
import { Link, useLocation, useNavigate, useParams } from 'react-router';
import type { Pages } from '../api/hooks.ts';
import classes from './kit.module.css';
import { Page } from './page.tsx';
import { Empty, Loaded } from './states.tsx';
import { ShowMore } from './table.tsx';

interface QueuePageProps<Item> {
  title: string;
  hint: string;
  filters?: ReactNode;
  /** Such as `/cases`, for a page whose path is `cases/:id?`. */
  path: string;
  pages: Pages<Item>;
  row: (item: Item) => { title: ReactNode; aside?: ReactNode; text?: ReactNode };
  /** Reads its own item, so that a link to one outside the list still opens. */
  detail: (id: string) => ReactNode;
  empty: string;
}

/** A queue beside the item that is open. J and K step through it. */
export function QueuePage<Item extends { id: string }>({
  path,
  pages,
  row,
  detail,
  empty,
  filters,
  ...heading
}: QueuePageProps<Item>): ReactNode {
  const { id: openId } = useParams();
  const { search } = useLocation();
  const navigate = useNavigate();
  const addressOf = ({ id }: Item): string => `${path}/${id}${search}`;
  const first = pages.data?.[0];

  // So that Tab goes next to the open item's decisions, and its row stays in sight.
  const opened = useRef<HTMLElement>(null);
  useEffect(() => {
    if (!openId) return;
    opened.current?.focus();
    opened.current?.parentElement?.querySelector('[aria-current]')?.scrollIntoView({ block: 'nearest' });
  }, [openId]);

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
    <Page {...heading} actions={filters}>
      <div className={classes.split}>
        <nav className={classes.list} aria-label="List">
          <Loaded query={pages}>
            {(items) => (items.length > 0 ? items.map(link) : <Empty title={empty} />)}
          </Loaded>
          <ShowMore pages={pages} />
        </nav>
        <section key={openId} ref={opened} className={classes.detail} aria-label="Detail" tabIndex={0}>
          {openId && detail(openId)}
          {!openId && first && (
            <Empty icon={MousePointerClick} title="Nothing is open" hint="J and K step through the list.">
              <Button component={Link} to={addressOf(first)} variant="default" size="xs">
                Open the first
              </Button>
            </Empty>
          )}
        </section>
      </div>
    </Page>
  );
}
