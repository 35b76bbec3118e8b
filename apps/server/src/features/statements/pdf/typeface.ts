import { createRequire } from 'node:module';

/** pdfkit's own font object, which it does not document. */
interface EmbeddedFont {
  id: string;
  /** The parsed file, which another document can be given. */
  font: PDFKit.Mixins.PDFFontSource;
  ref(): unknown;
  encode(text: string, features: string[]): [glyphs: string[], positions: GlyphPosition[]];
}

/** In thousandths of the font's size. */
type GlyphPosition = Record<'xAdvance' | 'xOffset' | 'yOffset' | 'advanceWidth', number>;

interface Shaped {
  /** As a share of the font's size. */
  width: number;
  /** The inside of a PDF `TJ` array. */
  operands: string;
}

interface Typeface {
  shape(text: string): Shaped;
  /** In the current fill colour, with its baseline at `y`. */
  draw(text: Shaped, size: number, x: number, y: number): void;
}

const UNITS_PER_EM = 1000;
const LETTER_WITH_MARKS = /\P{M}\p{M}*/gu;
const MISSING_GLYPH = '0000';
const MOST_CACHED_LETTERS = 1000;

/** Parsing Inter's tables holds up the whole process, so it is done once. */
const parsedFonts = new Map<string, EmbeddedFont['font']>();

/**
 * Inter, with each letter shaped once. `doc.text` shapes every new word afresh and remembers it for ever, and on a
 * statement nearly every balance and reference is a new word.
 */
export function embedInter(doc: PDFKit.PDFDocument, weight: '400Regular' | '600SemiBold'): Typeface {
  const path = createRequire(import.meta.url).resolve(
    `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
  );
  doc.font(parsedFonts.get(path) ?? path);
  const font = (doc as unknown as { _font: EmbeddedFont })._font;
  parsedFonts.set(path, font.font);
  const letters = new Map<string, Shaped>();

  return {
    shape(text) {
      if (letters.size > MOST_CACHED_LETTERS) letters.clear();
      let [width, operands] = [0, ''];
      for (const letter of text.match(LETTER_WITH_MARKS) ?? []) {
        let shaped = letters.get(letter);
        if (!shaped) letters.set(letter, (shaped = shapeLetter(font, letter)));
        width += shaped.width;
        operands += shaped.operands;
      }
      return { width, operands };
    },
    draw({ operands }, size, x, y) {
      (doc.page.fonts as Record<string, unknown>)[font.id] = font.ref();
      // pdfkit's y axis points down, so the text matrix turns the letters back up.
      const matrix = `${size} 0 0 ${-size} ${x.toFixed(2)} ${y.toFixed(2)}`;
      doc.addContent(`BT /${font.id} 1 Tf ${matrix} Tm [${operands.replaceAll('><', '')}] TJ ET`);
    },
  };
}

function shapeLetter(font: EmbeddedFont, letter: string): Shaped {
  const [glyphs, positions] = font.encode(letter.normalize('NFC'), /\d/.test(letter) ? ['tnum'] : []);
  if (glyphs.includes(MISSING_GLYPH)) return shapeLetter(font, '□');
  return {
    width: positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0) / UNITS_PER_EM,
    operands: positions.map((position, index) => place(`<${glyphs[index]}>`, position)).join(''),
  };
}

/** Most glyphs need no placing. A tone mark is moved onto its letter. */
function place(glyph: string, { xOffset, yOffset, xAdvance, advanceWidth }: GlyphPosition): string {
  const [before, after] = [Math.round(-xOffset), Math.round(xOffset + advanceWidth - xAdvance)];
  const shifted = before === 0 && after === 0 ? glyph : ` ${before} ${glyph} ${after} `;
  return yOffset === 0 ? shifted : `] TJ ${(yOffset / UNITS_PER_EM).toFixed(3)} Ts [${shifted}] TJ 0 Ts [`;
}
