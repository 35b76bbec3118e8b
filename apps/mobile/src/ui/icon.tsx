import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Ink, Text } from './text';
import { RADIUS, type Tone, useColors, useTone } from './theme';

/** Import each from its own path, as `lucide-react-native/icons/send`: the package's root holds them all. */
export type IconType = LucideIcon;

export function Icon({
  icon: Drawing,
  size = 20,
  color = 'text',
}: {
  icon: IconType;
  size?: number;
  color?: Ink;
}): ReactNode {
  return (
    <View aria-hidden>
      <Drawing size={size} color={useColors()[color]} />
    </View>
  );
}

interface IconTileProps {
  icon: IconType;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
  /** Filled with the tone's strong colour: for the one mark at the top of a result. */
  isSolid?: boolean;
}

export function IconTile({
  icon: Drawing,
  tone = 'success',
  size = 44,
  isRound,
  isSolid,
}: IconTileProps): ReactNode {
  const { ink, tint } = useTone(tone);
  return (
    <View
      aria-hidden
      style={[
        centredSquare(size),
        { borderRadius: isRound ? size / 2 : size * 0.32, backgroundColor: isSolid ? ink : tint },
      ]}
    >
      <Drawing size={Math.round(size * (size < 30 ? 0.62 : 0.47))} color={isSolid ? tint : ink} />
    </View>
  );
}

/** A person's initials. */
export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactNode {
  const words = name.trim().split(/\s+/);
  const initials = [words[0], words.length > 1 ? words.at(-1) : ''].map(
    (word = '') => Array.from(word)[0] ?? '',
  );
  return (
    <View
      aria-hidden
      style={[centredSquare(size), { borderRadius: RADIUS.round, backgroundColor: useColors().pendingTint }]}
    >
      <Text variant={size > 56 ? 'title' : 'strong'} color="pending" allowFontScaling={false}>
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}

function centredSquare(size: number): object {
  return { width: size, height: size, alignItems: 'center', justifyContent: 'center' };
}
