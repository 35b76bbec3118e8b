import { type Day, fullName, namesMatch } from '@naira/rules';
import { DateTime } from 'luxon';
import type { ProviderSettings } from '../../platform/provider-settings.ts';
import type { IdentityClaim, IdentityProvider, IdentityVerdict } from '../identity-provider.ts';
import { type Reply, providerHttp } from '../provider-http.ts';
import { at, textAt } from '../read-json.ts';

const DATE_FORMATS = ['d-MMMM-yyyy', 'd-MMM-yyyy', 'yyyy-MM-dd', 'dd-MM-yyyy'];

const rejected = (reason: string): IdentityVerdict => ({ status: 'rejected', reason });
const RETAKE = rejected('We could not use that selfie. Take another, alone and in good light.');
const CHECK_NUMBER = rejected('We found no record for that number. Check it and try again.');
// One wording for face, name and date, so that nobody can learn a stranger's details by guessing.
const MISMATCH = rejected('Your details or selfie do not match the records for that number.');

export function dojah({ url, appId, secretKey }: ProviderSettings['dojah']): IdentityProvider {
  const http = providerHttp({ name: 'Dojah', url, headers: { appid: appId, authorization: secretKey } });
  return {
    async verify(claim) {
      const image = claim.selfieJpeg.toString('base64');
      // This call goes first, so that a 404 from the next can only mean "no record" and not a wrong address.
      const liveness = await http.post('/api/v1/ml/liveness/', { image });
      if (isRefused(liveness, [400])) return RETAKE;
      const seen = entityOf(liveness);
      const isLive = at(seen, 'liveness', 'liveness_check');
      const isOneFace =
        at(seen, 'face', 'face_detected') !== false && at(seen, 'face', 'multiface_detected') !== true;
      if (isLive === false || !isOneFace) return RETAKE;

      const { idType, idNumber } = claim;
      const reply = await http.post(`/api/v1/kyc/${idType}/verify`, {
        [idType]: idNumber,
        selfie_image: image,
      });
      if (isRefused(reply, [400, 404])) return CHECK_NUMBER;
      const verdict = judge(claim, entityOf(reply));
      return verdict.status === 'verified' && isLive !== true
        ? unsure('whether the selfie is live')
        : verdict;
    },
  };
}

function judge(claim: IdentityClaim, holder: unknown): IdentityVerdict {
  const isSameFace = at(holder, 'selfie_verification', 'match');
  const birthDate = readDate(textAt(holder, 'date_of_birth') ?? '');
  const name = ['first_name', 'middle_name', 'last_name'].flatMap((field) => textAt(holder, field) ?? []);

  if (isSameFace === false) return MISMATCH;
  if (isSameFace !== true) return unsure('whether the selfie matches');
  if (!birthDate || name.length < 2) return unsure("the holder's name and date of birth");
  const agrees = birthDate === claim.birthDate && namesMatch(fullName(claim), name.join(' '));
  return agrees ? { status: 'verified' } : MISMATCH;
}

/** Asking again would be billed again, and would bring the same answer. */
function unsure(what: string): IdentityVerdict {
  return { status: 'needs_review', reason: `The provider did not say ${what}.` };
}

function readDate(text: string): Day | undefined {
  const dates = DATE_FORMATS.map((format) =>
    DateTime.fromFormat(text, format, { locale: 'en-US', zone: 'utc' }),
  );
  return dates.find((date) => date.isValid)?.toISODate() ?? undefined;
}

function isRefused({ status, body }: Reply, statuses: number[]): boolean {
  return statuses.includes(status) && Boolean(textAt(body, 'error') ?? textAt(body, 'message'));
}

function entityOf(reply: Reply): unknown {
  const entity = at(reply.body, 'entity');
  if (reply.status !== 200 || !entity) throw reply.unusable();
  return entity;
}
