import type { Day } from '@naira/rules';
import { addDays } from '@naira/rules';
import type { ProviderHttp, Reply } from '../provider-http.ts';
import { at, listAt, textAt } from '../read-json.ts';

const MOST_PAGES = 100_000;

export function dataOf(reply: Reply): unknown {
  if (reply.status !== 200 || textAt(reply.body, 'status') !== 'success') throw reply.unusable();
  return at(reply.body, 'data');
}

export function rowsOf(reply: Reply): unknown[] {
  const rows = listAt(dataOf(reply));
  if (!rows) throw reply.unusable();
  return rows;
}

/** Flutterwave's words for turning a request down, or '' for any other reply. */
export function complaintOf({ status, body }: Reply): string {
  const isRefusal = (status === 400 || status === 404) && textAt(body, 'status') === 'error';
  return (isRefusal && textAt(body, 'message')) || '';
}

/** Its dates have no stated zone, so a day more is read on each side. */
export async function* pagesAround(
  http: ProviderHttp,
  path: string,
  from: Day,
  to: Day,
): AsyncGenerator<unknown[]> {
  for (let page = 1; ; page++) {
    const reply = await http.get(path, { from: addDays(from, -1), to: addDays(to, 1), page: String(page) });
    const rows = rowsOf(reply);
    if (rows.length === 0) return;
    yield rows;
    if (page >= Number(textAt(reply.body, 'meta', 'page_info', 'total_pages'))) return;
    if (page === MOST_PAGES) throw reply.unusable();
  }
}
