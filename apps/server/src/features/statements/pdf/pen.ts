import { embedInter } from './typeface.ts';

/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, left: 40, right: 555.28, bottom: 786 };

export const COLORS = {
  brand: '#0B3D2E',
  onBrand: '#FFFFFF',
  quietOnBrand: '#B9D8CA',
  gold: '#F4B63F',
  moneyIn: '#0B6B48',
  tint: '#E2F3EA',
  panel: '#F5F6F3',
  line: '#E3E8E4',
  text: '#10201A',
  secondary: '#5B6A63',
};

export interface TextStyle {
  size: number;
  color?: keyof typeof COLORS;
  isBold?: boolean;
  /** Then `x` is where the text ends. */
  isRightAligned?: boolean;
  /** Text is set smaller rather than run past this. */
  maxWidth?: number;
}

export interface Pen {
  doc: PDFKit.PDFDocument;
  write(text: string, x: number, y: number, style: TextStyle): void;
  wrap(text: string, width: number, size: number): string[];
}

/** Longer than any reference, and short enough to fit a line in all but the widest letters. */
const WORD = /(?:[^\s\p{M}]\p{M}*){1,36}\s?/gu;

export function penFor(doc: PDFKit.PDFDocument): Pen {
  const [regular, bold] = [embedInter(doc, '400Regular'), embedInter(doc, '600SemiBold')];
  return {
    doc,
    write(text, x, y, { size, color = 'text', isBold, isRightAligned, maxWidth = Infinity }) {
      const face = isBold ? bold : regular;
      const shaped = face.shape(text);
      const width = shaped.width * size;
      const scale = Math.min(1, maxWidth / width);
      doc.fillColor(COLORS[color]);
      face.draw(shaped, size * scale, isRightAligned ? x - width * scale : x, y);
    },
    wrap(text, width, size) {
      const lines: string[] = [];
      let usedWidth = Infinity;
      for (const word of text.match(WORD) ?? []) {
        const wordWidth = regular.shape(word).width * size;
        const fits = usedWidth + wordWidth <= width;
        lines.push(fits ? `${lines.pop()}${word}` : word);
        usedWidth = fits ? usedWidth + wordWidth : wordWidth;
      }
      return lines;
    },
  };
}
