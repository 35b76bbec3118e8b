import { createRequire } from 'node:module';
import { LRUCache } from 'lru-cache';

/** pdfkit's own font object, which it does not document. */
interface EmbeddedFont {
  id: string;
  ref(): unknown;
  encode(text: string, features: string[]): [glyphs: string[], positions: GlyphPosition[]];
}

/** In thousandths of the font's size. */
type GlyphPosition = Record<'xAdvance' | 'xOffset' | 'yOffset' | 'advanceWidth', number>;

interface ShapedLetter {
  width: number;
  /** The inside of a PDF `TJ` array. */
  operands: string;
}

export interface Typeface {
  width(text: string, size: number): number;
  /** In the current fill colour, with its baseline at `y`. */
  draw(text: string, size: number, x: number, y: number): void;
}

const UNITS_PER_EM = 1000;
const LETTER_WITH_MARKS = /\P{M}\p{M}*/gu;
const MISSING_GLYPH = '0000';
const MOST_CACHED_LETTERS = 1000;

/**
 * Inter, with each letter shaped once. `doc.text` shapes every new word afresh and remembers it for ever, and on a
 * statement nearly every balance and reference is a new word.
 */
export function embedInter(doc: PDFKit.PDFDocument, weight: '400Regular' | '600SemiBold'): Typeface {
  doc.font(createRequire(import.meta.url).resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`));
  const font = (doc as unknown as { _font: EmbeddedFont })._font;
  const letters = new LRUCache<string, ShapedLetter>({ max: MOST_CACHED_LETTERS });

  function shaped(letter: string): ShapedLetter {
    let known = letters.get(letter);
    if (!known) letters.set(letter, (known = shape(font, letter)));
    return known;
  }
  const lettersOf = (text: string): ShapedLetter[] => (text.match(LETTER_WITH_MARKS) ?? []).map(shaped);

  return {
    width: (text, size) => (lettersOf(text).reduce((sum, { width }) => sum + width, 0) * size) / UNITS_PER_EM,
    draw(text, size, x, y) {
      (doc.page.fonts as Record<string, unknown>)[font.id] = font.ref();
      const operands = lettersOf(text).reduce((all, letter) => all + letter.operands, '');
      // pdfkit's y axis points down, so the text matrix turns the letters back up.
      const matrix = `${size} 0 0 ${-size} ${x.toFixed(2)} ${y.toFixed(2)}`;
      doc.addContent(`BT /${font.id} 1 Tf ${matrix} Tm [${operands.replaceAll('><', '')}] TJ ET`);
    },
  };
}

function shape(font: EmbeddedFont, letter: string): ShapedLetter {
  const [glyphs, positions] = font.encode(letter.normalize('NFC'), /\d/.test(letter) ? ['tnum'] : []);
  if (glyphs.includes(MISSING_GLYPH)) return shape(font, '□');
  return {
    width: positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0),
    operands: positions.map((position, index) => place(`<${glyphs[index]}>`, position)).join(''),
  };
}

/** Most glyphs need no placing. A tone mark is moved onto its letter. */
function place(glyph: string, { xOffset, yOffset, xAdvance, advanceWidth }: GlyphPosition): string {
  const [before, after] = [Math.round(-xOffset), Math.round(xOffset + advanceWidth - xAdvance)];
  const shifted = before === 0 && after === 0 ? glyph : ` ${before} ${glyph} ${after} `;
  return yOffset === 0 ? shifted : `] TJ ${(yOffset / UNITS_PER_EM).toFixed(3)} Ts [${shifted}] TJ 0 Ts [`;
}
