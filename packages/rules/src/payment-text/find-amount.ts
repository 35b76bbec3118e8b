import { type Kobo, naira } from '../money.ts';
import { parseNaira } from '../parse-naira.ts';

const FIGURE =
  /(?<![\w.,/]|\d[:-])(?<sign>(?:₦|#|ngn\.?|n) ?)?\d+(?:[.,]\d+)*(?<unit> ?(?:k|m|thousand|million)\b)?(?<currency> ?(?:naira|ngn)\b)?(?![\w/%]|[.,:-]\d)/g;
const ASKS_FOR_MONEY =
  /\b(?:send(?: me)?|pay|transfer|amount|amt|total|price|sum of|bal(?:ance)?)(?: is| na)?[ :=-]*$/;
const COUNTS_THINGS = /^ ?(?:bags?|cartons?|crates?|pcs|pieces|units?|days?|people|times|am|pm)\b/;
const ROUND_SUM = naira(50);

/** The one amount in a lower-case message whose account and phone numbers have been blanked out. */
export function findAmount(text: string): Kobo | undefined {
  const figures = [...text.matchAll(FIGURE)]
    .filter((match) => !COUNTS_THINGS.test(text.slice(match.index + match[0].length)))
    .map((match) => ({
      amountKobo: /[$£€]\s*$/.test(text.slice(0, match.index)) ? undefined : parseNaira(match[0]),
      isMarked:
        Object.values(match.groups ?? {}).some(Boolean) ||
        match[0].includes(',') ||
        ASKS_FOR_MONEY.test(text.slice(0, match.index)),
    }));

  const marked = figures.filter((figure) => figure.isMarked);
  // A bare figure could be a shop number or a year, unless it is a round sum.
  const likely =
    marked.length > 0
      ? marked
      : figures.filter(
          ({ amountKobo }) => amountKobo && amountKobo > ROUND_SUM && amountKobo % ROUND_SUM === 0,
        );
  const [only, ...others] = new Set(likely.map((figure) => figure.amountKobo));
  return others.length === 0 && only ? only : undefined;
}
