import { CAC_KIND_WORDS, CAC_LIMITS } from '@naira/rules';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { v4 as newKey } from 'uuid';
import { Button, PhotoField, Section, Text, TextField, useConfirm } from '../../ui';
import { NOBODY } from './drafts';
import type { FilingForm } from './use-filing-form';

const PHOTOS = [
  { name: 'idPhotoId', label: 'ID photo', purpose: 'id_photo' },
  { name: 'signatureId', label: 'Signature', purpose: 'signature' },
] as const;

export function PeopleStep({ form }: { form: FilingForm }): ReactNode {
  const confirm = useConfirm();
  const { kind, persons } = form.values;
  const { person: role } = CAC_KIND_WORDS[kind];
  // An upload can finish after someone above was removed, and must still reach its own person.
  const [keys, setKeys] = useState(() => persons.map(() => newKey()));
  const latestKeys = useRef(keys);
  useEffect(() => void (latestKeys.current = keys), [keys]);

  function attach(key: string | undefined, name: (typeof PHOTOS)[number]['name'], uploadId: string): void {
    const index = latestKeys.current.indexOf(key ?? '');
    if (index >= 0) form.set(`persons.${index}.${name}`, uploadId);
  }

  function add(): void {
    setKeys([...keys, newKey()]);
    form.set(`persons.${persons.length}`, { ...NOBODY });
  }

  function remove(index: number): void {
    setKeys(keys.filter((_, place) => place !== index));
    form.set(
      'persons',
      persons.filter((_, place) => place !== index),
    );
  }

  async function askToRemove(index: number): Promise<void> {
    const isBlank = !Object.values(persons[index] ?? NOBODY).some(Boolean);
    const question = {
      title: `Remove ${role.toLowerCase()} ${index + 1}?`,
      message: 'Their name and photos go too.',
    };
    if (isBlank || (await confirm({ ...question, action: 'Remove', isDanger: true }))) remove(index);
  }

  return (
    <>
      <Text color="secondary">
        For each person, photograph a NIN slip, passport, driver's licence or voter's card, and their
        signature on white paper.
      </Text>
      {persons.map((_, index) => (
        <Section
          key={keys[index]}
          title={`${role} ${index + 1}`}
          action={
            persons.length > 1 && (
              <Button
                label="Remove"
                spokenLabel={`Remove ${role} ${index + 1}`}
                variant="plain"
                isSmall
                onPress={() => askToRemove(index)}
              />
            )
          }
        >
          <TextField kind="name" label="Full name, as on the ID" {...form.field(`persons.${index}.name`)} />
          {PHOTOS.map(({ name, ...photo }) => (
            <PhotoField
              key={name}
              {...photo}
              {...form.field(`persons.${index}.${name}`)}
              onChange={(uploadId) => attach(keys[index], name, uploadId)}
            />
          ))}
        </Section>
      ))}
      {persons.length < CAC_LIMITS.persons && (
        <Button label={`Add a ${role.toLowerCase()}`} variant="plain" icon={Plus} onPress={add} />
      )}
    </>
  );
}
