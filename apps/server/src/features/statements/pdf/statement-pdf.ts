import type { Statement } from '../read-statement.ts';
import { drawFooter, drawHeading, periodOf } from './heading.ts';
import { PAGE, type Pen, penFor } from './pen.ts';
import { type TableRow, balanceRow, headerRow, lineRow, noteRow } from './table.ts';

const TOP_OF_LATER_PAGES = 36;

/** Yields each page as it fills, so only one is ever held. */
export async function* statementPdf(statement: Statement): AsyncGenerator<Uint8Array> {
  // Loaded on first use, to keep it out of a node that only moves money.
  const { default: PdfDocument } = await import('pdfkit');
  const doc = new PdfDocument({
    size: 'A4',
    lang: 'en-NG',
    info: {
      Title: `Statement, ${periodOf(statement)}`,
      Author: 'Naira Wallet',
      CreationDate: statement.madeAt,
    },
  });
  const pen = penFor(doc);
  const header = headerRow(pen);
  let pageNumber = 1;
  let top = drawHeading(pen, statement);

  function place(row: TableRow): void {
    row.draw(top);
    top += row.height;
  }

  place(header);
  for await (const row of rowsOf(pen, statement)) {
    if (top + row.height > PAGE.bottom) {
      drawFooter(pen, statement, pageNumber);
      doc.addPage();
      pageNumber += 1;
      top = TOP_OF_LATER_PAGES;
      place(header);
      yield doc.read() as Buffer;
    }
    place(row);
  }
  drawFooter(pen, statement, pageNumber);
  doc.end();
  yield* doc as AsyncIterable<Buffer>;
}

async function* rowsOf(pen: Pen, statement: Statement): AsyncGenerator<TableRow> {
  yield balanceRow(pen, 'Opening balance', statement.from, statement.openingKobo);
  if (statement.inKobo === 0 && statement.outKobo === 0) yield noteRow(pen, 'No money moved on these days.');
  for await (const lines of statement.batches) for (const line of lines) yield lineRow(pen, line);
  yield balanceRow(pen, 'Closing balance', statement.to, statement.closingKobo);
}
