import { MEGABYTE, POS_FILE_LIMITS } from '@naira/rules';
import Type, { type Static } from 'typebox';
import {
  Closed,
  Id,
  Instant,
  LagosDay,
  Money,
  Nullable,
  OneOf,
  Page,
  RequiredText,
  Text,
  pageFields,
} from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';
import { NamedPerson, ReasonOnly } from './back-office.ts';
import { PosDay, PosDaysQuery, PosSale, PosTerminal, PosTerminalStatus } from './pos.ts';

export const OwnedPosTerminal = Closed({ ...PosTerminal.properties, customer: NamedPerson });
export type OwnedPosTerminal = Static<typeof OwnedPosTerminal>;

const Totals = Closed({ count: Type.Integer(), grossKobo: Money, chargesKobo: Money, netKobo: Money });
export type PosTotals = Static<typeof Totals>;

export const PosImport = Closed({
  id: Id,
  kind: OneOf(['settlements', 'sales']),
  fileName: Type.String(),
  status: OneOf(['storing', 'awaiting_approval', 'accepted', 'voided']),
  totals: Totals,
  unpaidCount: Type.Integer(),
  nextDueAt: Nullable(Instant),
  depositReference: Nullable(Type.String()),
  depositKobo: Nullable(Money),
  uploadedBy: Type.String(),
  voidReason: Nullable(Type.String()),
  createdAt: Instant,
});
export type PosImport = Static<typeof PosImport>;

const PosFileReport = Closed({
  problems: Type.Array(Closed({ line: Type.Integer(), message: Type.String() })),
  problemCount: Type.Integer(),
  /** Every row that was understood. */
  read: Totals,
  /** The rows that are stored, or would be. Sales that are not approved add to the count alone. */
  fresh: Totals,
  repeatedCount: Type.Integer(),
  /** Null for a preview, and when nothing was new. */
  importId: Nullable(Id),
  approvalId: Nullable(Id),
});
export type PosFileReport = Static<typeof PosFileReport>;

const fileFields = {
  dryRun: Type.Optional(Type.Boolean({ description: 'true or false' })),
  /** The most rows, and problems, to list in the answer. By default all are. */
  listed: Type.Optional(Type.Integer({ minimum: 0 })),
};
const upload = { maxBytes: POS_FILE_LIMITS.megabytes * MEGABYTE };
const { id: _id, ...saleFields } = PosSale.properties;

export const posStaffRoutes = {
  'GET /ops/v1/pos/terminals': {
    summary: 'Terminals, newest first; those awaiting confirmation oldest first',
    access: 'support',
    query: Closed({
      status: Type.Optional(PosTerminalStatus),
      userId: Type.Optional(Id),
      code: Type.Optional(Text(80)),
      ...pageFields,
    }),
    response: Page(OwnedPosTerminal),
  },
  'GET /ops/v1/pos/terminals/:id': {
    summary: 'A link, with the others that name its terminal ID or serial number',
    access: 'support',
    response: Closed({ terminal: OwnedPosTerminal, others: Type.Array(OwnedPosTerminal) }),
  },
  'GET /ops/v1/pos/terminals/:id/days': {
    summary: "A terminal's trading days",
    access: 'support',
    query: PosDaysQuery,
    response: Page(PosDay),
  },
  'POST /ops/v1/pos/terminals/:id/decision': {
    summary: "Confirm or decline a terminal's owner",
    access: 'operations',
    body: Closed({ approve: Type.Boolean(), note: Type.Optional(Text(500)) }),
    response: Closed({ ...PosTerminal.properties, approvalId: Nullable(Id) }),
  },
  'POST /ops/v1/pos/terminals/:id/unlink': {
    summary: 'End a link',
    access: 'operations',
    body: ReasonOnly,
    response: PosTerminal,
  },
  'POST /ops/v1/pos/settlement-files': {
    summary: "Preview or import the acquirer's settlement file, CSV or xlsx",
    access: 'operations',
    query: Closed({
      ...fileFields,
      /** Needed in live mode: the acquirer's deposit that pays for the file. */
      depositReference: Type.Optional(RequiredText(100)),
      depositKobo: Type.Optional(Type.Integer({ minimum: 0, maximum: Number.MAX_SAFE_INTEGER })),
    }),
    upload,
    response: Closed({
      ...PosFileReport.properties,
      rows: Type.Array(
        Closed({
          terminalId: Type.String(),
          date: Type.String(),
          grossKobo: Money,
          chargesKobo: Money,
          netKobo: Money,
        }),
      ),
    }),
  },
  'POST /ops/v1/pos/sales-files': {
    summary: 'Preview or import a file of card sales, CSV or xlsx',
    access: 'operations',
    query: Closed(fileFields),
    upload,
    response: Closed({
      ...PosFileReport.properties,
      rows: Type.Array(Closed({ terminalId: Type.String(), date: LagosDay, ...saleFields })),
    }),
  },
  'GET /ops/v1/pos/imports': {
    summary: 'Imported files, newest first',
    access: 'operations',
    query: Closed(pageFields),
    response: Page(PosImport),
  },
  'GET /ops/v1/pos/imports/:id': { summary: 'One imported file', access: 'operations', response: PosImport },
  'POST /ops/v1/pos/imports/:id/void': {
    summary: "Remove a file's sales, or its unpaid settlements",
    access: 'operations',
    body: ReasonOnly,
    response: PosImport,
  },
} satisfies RouteTable;
