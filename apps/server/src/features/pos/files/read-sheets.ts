import { Refusal } from '@naira/contract/client';
import { MEGABYTE, POS_FILE_LIMITS, groupThousands } from '@naira/rules';
import { Unzip, UnzipInflate } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { type Cell, refuseFile } from './cells.ts';

export interface Sheet {
  name?: string;
  /** Index 0 is line 1. */
  rows: Cell[][];
  /** The indexes of rows whose quotation marks do not pair up. */
  brokenRows?: Set<number>;
}

export const LINES_ABOVE_TABLE = 50;
const SEPARATORS = [',', ';', '\t', '|'];
const ZIP_SLICE_BYTES = 16 * 1024;
const CSV_HEAD_LENGTH = 64 * 1024;

/** Turns CSV or xlsx into rows of cells. A CSV file's separator is the one under which it has a header. */
export async function readSheets(bytes: Buffer, isHeader: (row: Cell[]) => boolean): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === 'd0cf11e0')
    refuseFile('This is an old or password-protected Excel file. Save it as xlsx or CSV, with no password.');
  const sheets =
    signature === '504b0304' ? await readXlsx(bytes) : [readCsv(new TextDecoder().decode(bytes), isHeader)];
  if (sheets.some(({ rows }) => rows.length > POS_FILE_LIMITS.lines)) tooManyLines();
  return sheets;
}

function readCsv(saved: string, isHeader: (row: Cell[]) => boolean): Sheet {
  const text = saved.replace(/\r\n?/g, '\n').trimEnd();
  const parse = (part: string, delimiter: string, preview: number): Papa.ParseResult<string[]> =>
    // Papa Parse takes a quotation mark for text if a space comes before it.
    Papa.parse<string[]>(part.replace(/(^|[,;\t|\n]) +"/g, '$1"'), { delimiter, preview, newline: '\n' });
  const head = text.slice(0, CSV_HEAD_LENGTH);
  const separator =
    SEPARATORS.find((each) => parse(head, each, LINES_ABOVE_TABLE).data.some(isHeader)) ??
    SEPARATORS.reduce((best, each) => (head.split(each).length > head.split(best).length ? each : best));

  const { data, errors } = parse(text, separator, POS_FILE_LIMITS.lines + 1);
  const broken = new Set(errors.map((error) => error.row));
  const sheet = { rows: [] as Cell[][], brokenRows: new Set<number>() };
  data.forEach((row, index) => {
    if (broken.has(index)) sheet.brokenRows.add(sheet.rows.length);
    sheet.rows.push(row);
    // A quoted cell may span lines.
    for (let breaks = row.join('').split('\n').length - 1; breaks > 0; breaks -= 1) sheet.rows.push([]);
    if (sheet.rows.length > POS_FILE_LIMITS.lines) tooManyLines();
  });
  return sheet;
}

async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  try {
    requireWithinLimits(bytes);
    return (await readWorkbook(bytes)).map(({ sheet, data }) => ({ name: sheet, rows: data }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    return refuseFile('This is not a sound xlsx workbook. Open it and save it again, as xlsx or CSV.');
  }
}

/** Counts what really comes out, keeping none of it, since a zip's own figures can lie. */
function requireWithinLimits(zip: Buffer): void {
  let [unpackedBytes, mostRows] = [0, 0];
  const unzip = new Unzip((entry) => {
    let filledRows = 0;
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      filledRows += Buffer.from(chunk).toString('latin1').split('</c></row>').length - 1;
      mostRows = Math.max(mostRows, filledRows);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < zip.length; start += ZIP_SLICE_BYTES) {
    unzip.push(zip.subarray(start, start + ZIP_SLICE_BYTES), start + ZIP_SLICE_BYTES >= zip.length);
    if (mostRows > POS_FILE_LIMITS.lines) tooManyLines();
    if (unpackedBytes > POS_FILE_LIMITS.unpackedMegabytes * MEGABYTE) {
      refuseFile(
        `A workbook can unpack to at most ${POS_FILE_LIMITS.unpackedMegabytes} MB. Split it, or save it as CSV.`,
        'too_large',
      );
    }
  }
}

function tooManyLines(): never {
  return refuseFile(
    `A file can have at most ${groupThousands(String(POS_FILE_LIMITS.lines))} lines. Split it.`,
    'too_large',
  );
}
