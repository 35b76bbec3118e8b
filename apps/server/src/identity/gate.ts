import type { IncomingHttpHeaders } from 'node:http';
import { Refusal, type StaffRole, hasRole } from '@naira/contract';
import type { Context } from '../platform/context.ts';
import type { Caller, Gate } from '../platform/http/gate.ts';
import { isSameSecret } from '../platform/keys.ts';
import { STAFF } from '../platform/live.ts';
import { type AccessClaims, readAccessToken } from './access-tokens.ts';
import { confirmSession } from './sessions.ts';
import { readStaffSession } from './staff/staff-sessions.ts';

export function createGate(context: Context): Gate {
  async function admitCustomer(claims: AccessClaims, trustToken: boolean): Promise<Caller> {
    if (claims.audience !== 'customer') throw new Refusal('forbidden', 'This is for customers only.');
    const customer = { userId: claims.subject, sessionId: claims.sessionId };
    if (!trustToken) await confirmSession(context.db, customer);
    return customer;
  }

  async function admitStaff(claims: AccessClaims, role: StaffRole): Promise<Caller> {
    if (claims.audience !== 'staff') throw new Refusal('forbidden', 'This is for staff only.');
    const staff = await readStaffSession(context.db, claims.sessionId);
    if (!hasRole(staff.role, role)) throw new Refusal('forbidden', `This needs the ${role} role.`);
    return { staff };
  }

  function hasSandboxKey(headers: IncomingHttpHeaders): boolean {
    const { sandboxKey } = context.settings;
    return sandboxKey !== undefined && isSameSecret(headers['x-sandbox-key'], sandboxKey);
  }

  return {
    async admit(access, headers, { trustToken }) {
      if (access === 'public' || access === 'webhook') return {};
      if (access === 'sandbox' && hasSandboxKey(headers)) return {};

      const claims = await readAccessToken(
        context,
        /^bearer (.+)/i.exec(headers.authorization ?? '')?.[1] ?? '',
      );
      if (access === 'customer') return admitCustomer(claims, trustToken);
      return admitStaff(claims, access === 'sandbox' ? 'admin' : access);
    },
    async admitListener(accessToken) {
      const claims = await readAccessToken(context, accessToken);
      const { userId } = await (claims.audience === 'staff'
        ? admitStaff(claims, 'support')
        : admitCustomer(claims, false));
      return { personId: claims.subject, audience: userId ?? STAFF };
    },
  };
}
