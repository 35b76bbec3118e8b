import { Refusal } from '@naira/contract/client';
import { countOf } from '@naira/rules';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactNode, useState } from 'react';
import { messageOf } from '../api';
import { vibrate } from '../device/haptics';
import { keepUser, useCountdown, useUser } from '../state';
import { IconTile, PinPad, Stack, Text } from '../ui';

interface PinEntryProps {
  prompt?: string;
  /** Throw what the server refuses with: a wrong PIN and the lock are handled here. */
  onPin: (pin: string) => Promise<unknown>;
  disabled?: boolean;
  cornerKey?: ReactNode;
}

export function isAboutPin(error: unknown): error is Refusal {
  return error instanceof Refusal && (error.code === 'wrong_pin' || error.code === 'pin_locked');
}

/** The PIN pad for any check of the customer's PIN, with attempts left and the lock's countdown. */
export function PinEntry({ onPin, ...pad }: PinEntryProps): ReactNode {
  const user = useUser();
  const [error, setError] = useState<string>();
  const countdown = useCountdown(user?.pinLockedUntil);

  async function attempt(pin: string): Promise<void> {
    setError(undefined);
    try {
      await onPin(pin);
    } catch (failure) {
      vibrate('error');
      const { attemptsLeft, lockedUntil } = isAboutPin(failure) ? failure.details : {};
      if (lockedUntil && user) keepUser({ ...user, pinLockedUntil: lockedUntil });
      else if (attemptsLeft) setError(`Wrong PIN. ${countOf(attemptsLeft, 'attempt')} left.`);
      else setError(messageOf(failure));
    }
  }

  if (!countdown) return <PinPad {...pad} error={error} onComplete={attempt} />;
  return (
    <Stack align="center" gap="sm" padding="lg">
      <IconTile icon={LockKeyhole} tone="danger" size={56} isRound />
      <Text variant="heading" role="alert" align="center">
        Payments are locked
      </Text>
      <Text variant="title" role="timer" style={{ fontVariant: ['tabular-nums'] }}>
        {countdown}
      </Text>
      <Text color="secondary" align="center">
        The PIN was wrong too many times. Your money is safe, and you can try again when the time is up.
      </Text>
      {pad.cornerKey}
    </Stack>
  );
}
