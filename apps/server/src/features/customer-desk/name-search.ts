import { foldText } from '@naira/rules';
import { type RawBuilder, sql } from 'kysely';

/** A customer is met more than once when several words of their name begin alike. */
const MOST_PAIRS_READ = 300;
const LAST_CHARACTER = '\u{10ffff}';

/**
 * Every pair of words in each name, in order, so that a search reads only as many matches as it shows.
 * `name_words` folds a name as `foldText` does, so that Adéwálé is found as adewale.
 */
export const nameSearchSchema = `
create function name_words(name text) returns text[] language sql immutable parallel safe
return array_remove(regexp_split_to_array(
  lower(translate(regexp_replace(normalize(name, nfkd), '[\\u0300-\\u036f''’ʼ‘]', '', 'g'), 'ƁɓƊɗƘƙƳƴ', 'bbddkkyy')),
  '[ .-]+'), '');

create table name_pairs (
  word text collate "C" not null,
  other text collate "C" not null,
  user_id uuid not null,
  words tsvector not null,
  primary key (word, other, user_id)
);

create function keep_name_pairs() returns trigger language plpgsql as $$
declare
  old_words text[] := name_words(old.first_name || ' ' || old.last_name);
  new_words text[] := name_words(new.first_name || ' ' || new.last_name);
begin
  if tg_op = 'UPDATE' then
    delete from name_pairs where word = any(old_words) and other = any(old_words) and user_id = old.id;
  end if;
  if new.deleted_at is null then
    insert into name_pairs
    select distinct word, other, new.id, array_to_tsvector(new_words)
    from unnest(new_words) word, unnest(new_words) other;
  end if;
  return null;
end $$;

create trigger keep_name_pairs after insert or update of first_name, last_name, deleted_at on users
for each row execute function keep_name_pairs();
`;

/** Selects the ids of the first customers in whose name each typed word begins a word, in any order. */
export function namedLike(text: string): RawBuilder<unknown> {
  const words = foldText(text).match(/\p{L}+/gu);
  if (!words || /[\d@]/.test(text)) return sql`select null::uuid`;
  // The longest narrow it most.
  const [first = '', second = first] = [...words].sort((a, b) => b.length - a.length);
  const pastFirst = first + LAST_CHARACTER;
  // It steps from one distinct word to the next, so a common first name is not read through to find a rare second.
  return sql`(
    with recursive steps (word) as (
      select min(word) from name_pairs where word >= ${first} and word < ${pastFirst}
      union all
      select (select min(word) from name_pairs where word > steps.word and word < ${pastFirst})
      from steps where word is not null
    )
    select user_id from steps, lateral (
      select user_id from name_pairs
      where word = steps.word and other >= ${second} and other < ${second + LAST_CHARACTER}
        and ts_match_vq(words, ${words.map((word) => `'${word}':*`).join(' & ')}::tsquery)
      order by other, user_id limit ${MOST_PAIRS_READ}
    ) pairs limit ${MOST_PAIRS_READ}
  )`;
}
