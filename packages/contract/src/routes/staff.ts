import { SHORTEST_STAFF_PASSWORD } from '@naira/rules';
import Type, { type Static } from 'typebox';
import { Closed, Done, Id, Nullable, OneOf, Page, RequiredText, Text, pageFields } from '../fields.ts';
import { type RouteTable, STAFF_ROLES } from '../route-spec.ts';
import { Proposed, ReasonOnly, StaffReason } from './back-office.ts';

export const StaffSelf = Closed({
  id: Id,
  name: Type.String(),
  email: Type.String(),
  role: OneOf(STAFF_ROLES),
  mode: OneOf(['sandbox', 'live']),
});
export type StaffSelf = Static<typeof StaffSelf>;

export const Enrolment = Closed({ secret: Type.String(), uri: Type.String() });
export type Enrolment = Static<typeof Enrolment>;

const NewPassword = Type.String({
  minLength: SHORTEST_STAFF_PASSWORD,
  maxLength: 200,
  description: `at least ${SHORTEST_STAFF_PASSWORD} characters`,
});

export const Colleague = Closed({
  id: Id,
  name: Type.String(),
  email: Type.String(),
  role: OneOf(STAFF_ROLES),
  status: OneOf(['active', 'awaiting_setup', 'setup_expired', 'removed']),
  hasAuthenticator: Type.Boolean(),
  /** The half of their setup code that the caller holds, as the one who asked or the one who approved. */
  setupHalf: Nullable(Closed({ position: OneOf(['first', 'second']), code: Type.String() })),
});
export type Colleague = Static<typeof Colleague>;

export const staffRoutes = {
  'POST /ops/v1/auth/sign-in': {
    summary: 'Sign in as staff. If no token comes, send the same again with an authenticator code',
    access: 'public',
    body: Closed({
      email: RequiredText(254),
      password: RequiredText(200),
      code: Type.Optional(Text(20)),
      /** Asks for an authenticator in the sandbox. Live mode always does. */
      enrol: Type.Optional(Type.Boolean()),
    }),
    response: Closed({ accessToken: Nullable(Type.String()), enrolment: Nullable(Enrolment) }),
  },
  'POST /ops/v1/auth/log-out': { summary: 'End this staff sign-in', access: 'support', response: Done },
  'GET /ops/v1/me': { summary: 'The signed-in member of staff', access: 'support', response: StaffSelf },
  'POST /ops/v1/auth/set-up': {
    summary: 'Choose a first password, with both halves of a setup code',
    access: 'public',
    body: Closed({ email: RequiredText(254), setupCode: RequiredText(60), password: NewPassword }),
    response: Done,
  },
  'POST /ops/v1/auth/password': {
    summary: "Change one's own password, which ends one's other sign-ins",
    access: 'support',
    body: Closed({ currentPassword: RequiredText(200), password: NewPassword }),
    response: Done,
  },
  'GET /ops/v1/staff': {
    summary: 'All staff, newest first',
    access: 'admin',
    query: Closed(pageFields),
    response: Page(Colleague),
  },
  'POST /ops/v1/staff': {
    summary: 'Ask to add a member of staff',
    access: 'admin',
    body: Closed({
      name: RequiredText(100),
      email: RequiredText(254),
      role: OneOf(STAFF_ROLES),
      reason: StaffReason,
    }),
    response: Proposed,
  },
  'POST /ops/v1/staff/:id/role': {
    summary: "Ask to change someone's role",
    access: 'admin',
    body: Closed({ role: OneOf(STAFF_ROLES), reason: StaffReason }),
    response: Proposed,
  },
  'POST /ops/v1/staff/:id/reset': {
    summary: "Ask to replace someone's password and authenticator with a new setup code",
    access: 'admin',
    body: ReasonOnly,
    response: Proposed,
  },
  'POST /ops/v1/staff/:id/removal': {
    summary: 'Remove a member of staff, and end their sign-ins at once',
    access: 'admin',
    body: ReasonOnly,
    response: Done,
  },
} satisfies RouteTable;
