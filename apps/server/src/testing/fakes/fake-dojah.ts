import { type Answer, type Call, type FakeHttp, type Fields, serveFake } from './fake-http.ts';

export const DOJAH_KEYS = { appId: 'dojah-app-id', secret: 'dojah-secret-key' };

/** Every number belongs to this person, except those that end in 0001, which have no record. */
export const REGISTRY_ENTRY: Fields = {
  first_name: 'OLAOLUWA',
  middle_name: 'AYODELE',
  last_name: 'BELLO',
  date_of_birth: '25-March-1994',
  selfie_verification: { confidence_value: 99.9, match: true },
};

export function fakeDojah(): Promise<FakeHttp> {
  const isJpeg = (image: unknown): boolean => String(image).startsWith('/9');
  const verify =
    (idType: string) =>
    ({ fields }: Call): Answer => {
      if (!isJpeg(fields.selfie_image) || !fields[idType]) return [400, { error: 'Invalid parameters' }];
      return String(fields[idType]).endsWith('0001')
        ? [404, { error: 'Not found' }]
        : [200, { entity: REGISTRY_ENTRY }];
    };
  return serveFake(
    {
      'POST /api/v1/ml/liveness/': ({ fields }) =>
        isJpeg(fields.image)
          ? [
              200,
              {
                entity: {
                  liveness: { liveness_check: true },
                  face: { face_detected: true, multiface_detected: false },
                },
              },
            ]
          : [400, { error: 'Invalid image' }],
      'POST /api/v1/kyc/bvn/verify': verify('bvn'),
      'POST /api/v1/kyc/nin/verify': verify('nin'),
    },
    ({ headers }) =>
      headers.appid === DOJAH_KEYS.appId && headers.authorization === DOJAH_KEYS.secret
        ? undefined
        : [401, { error: 'Unauthorized' }],
  );
}
