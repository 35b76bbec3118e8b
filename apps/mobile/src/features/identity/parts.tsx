import { SHORTEST_PASSWORD } from '@naira/rules';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  type FieldProps,
  IconTile,
  type IconType,
  Row,
  SPACE,
  Stack,
  Text,
  TextField,
  type Tone,
  useColors,
} from '../../ui';

const SIGN_UP_STEPS = 5;

/** What a screen asks for, and why. */
export function Intro({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm" style={{ marginBottom: SPACE.sm }}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="secondary">{children}</Text>
    </Stack>
  );
}

/** The same, centred in the free space, for a screen with one thing to say. */
export function Statement({
  icon,
  tone,
  title,
  children,
}: {
  icon: IconType;
  tone?: Tone;
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Stack align="center" justify="center" padding="lg" style={{ flexGrow: 1 }}>
      <IconTile icon={icon} tone={tone} size={72} isRound />
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      <Text color="secondary" align="center">
        {children}
      </Text>
    </Stack>
  );
}

/** How far signing up has come, for a screen's header. */
export function Progress({ step }: { step: number }): ReactNode {
  const { action, line } = useColors();
  return (
    <Row
      accessible
      role="img"
      aria-label={`Step ${step} of ${SIGN_UP_STEPS}`}
      gap="xs"
      style={{ marginRight: SPACE.sm }}
    >
      {Array.from({ length: SIGN_UP_STEPS }, (_, index) => (
        <View
          key={index}
          style={{ flex: 1, height: 4, borderRadius: 2, backgroundColor: index < step ? action : line }}
        />
      ))}
    </Row>
  );
}

export function NewPasswordField({
  label = 'New password',
  ...field
}: FieldProps<string> & { label?: string }): ReactNode {
  const hint = `${SHORTEST_PASSWORD} characters or more. Three unrelated words work well.`;
  return <TextField label={label} kind="newPassword" hint={hint} {...field} />;
}
