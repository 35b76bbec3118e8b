import { Readable } from 'node:stream';
import { HOUR_MS, statementFileName } from '@naira/rules';
import { spendAttempt } from '../../platform/attempts.ts';
import type { Feature } from '../../platform/context.ts';
import { route } from '../../platform/http/route.ts';
import { statementCsv } from './csv.ts';
import { statementPdf } from './pdf/statement-pdf.ts';
import { readStatement } from './read-statement.ts';

const STATEMENTS = { what: 'statements', most: 120, windowMs: HOUR_MS };
const WRITERS = {
  csv: { contentType: 'text/csv; charset=utf-8', write: statementCsv },
  pdf: { contentType: 'application/pdf', write: statementPdf },
};

export const statements: Feature = {
  routes: [
    route('GET /v1/statement', async (context, { userId, query: { format = 'csv', ...asked } }) => {
      await spendAttempt(context, STATEMENTS, userId);
      const statement = await readStatement(context, userId, asked);
      const { contentType, write } = WRITERS[format];
      return {
        contentType,
        fileName: statementFileName(statement, format),
        body: Readable.from(write(statement), { objectMode: false }),
      };
    }),
  ],
};
