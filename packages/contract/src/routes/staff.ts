import Type, { type Static } from 'typebox';
import { Closed, Done, Id, Nullable, OneOf, RequiredText, Text } from '../fields.ts';
import { type RouteTable, STAFF_ROLES } from '../route-spec.ts';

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
} satisfies RouteTable;
