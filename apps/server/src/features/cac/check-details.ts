import type { CacDetails } from '@naira/contract';
import { isSameBusinessName, parseBusinessName, parseName } from '@naira/rules';
import { type Db, anyOf } from '../../platform/database/tables.ts';
import { refuseField } from '../../platform/refuse-field.ts';

/** The details as they are stored, or a refusal that names the field to correct. */
export async function checkDetails(db: Db, userId: string, typed: CacDetails): Promise<CacDetails> {
  const proposedNames = typed.proposedNames.map(
    (name, index) =>
      parseBusinessName(name) ?? refuseField(`proposedNames.${index}`, 'Enter a business name.'),
  );
  const [first = '', second = ''] = proposedNames;
  if (isSameBusinessName(first, second))
    refuseField('proposedNames.1', 'Choose a second name that differs from the first.');

  const persons = typed.persons.map(({ name, idPhotoId, signatureId }, index) => ({
    name:
      parseName(name) ?? refuseField(`persons.${index}.name`, 'Enter the name on the ID, in letters only.'),
    idPhotoId: idPhotoId.toLowerCase(),
    signatureId: signatureId.toLowerCase(),
  }));
  await requireOwnPhotos(db, userId, persons);
  return {
    proposedNames,
    persons,
    natureOfBusiness: typed.natureOfBusiness.trim(),
    address: typed.address.trim(),
  };
}

export function documentIdsOf(persons: CacDetails['persons']): string[] {
  return persons.flatMap(({ idPhotoId, signatureId }) => [idPhotoId, signatureId]);
}

async function requireOwnPhotos(db: Db, userId: string, persons: CacDetails['persons']): Promise<void> {
  const files = await db
    .selectFrom('files')
    .select(['id', 'purpose'])
    .where('userId', '=', userId)
    .where('id', '=', anyOf(documentIdsOf(persons)))
    .execute();
  const unclaimed = new Map(files.map(({ id, purpose }) => [id, purpose]));
  const claim = (id: string, purpose: string): boolean =>
    unclaimed.get(id) === purpose && unclaimed.delete(id);

  persons.forEach(({ name, idPhotoId, signatureId }, index) => {
    if (!claim(idPhotoId, 'id_photo'))
      refuseField(`persons.${index}.idPhotoId`, `Add a photo of ${name}'s own ID.`);
    if (!claim(signatureId, 'signature'))
      refuseField(`persons.${index}.signatureId`, `Add a photo of ${name}'s own signature.`);
  });
}
