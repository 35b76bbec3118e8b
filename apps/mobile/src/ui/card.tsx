import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { ON_BRAND, Palette, RADIUS, SPACE, type Space, TOUCH_TARGET, useColors } from './theme';
import { type PressHandler, Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  gap?: Space;
  /** For a card of `ListRow`s, which bring their own spacing. */
  isList?: boolean;
  /** A quiet panel inside a card, hero card or sheet. */
  isInset?: boolean;
  onPress?: PressHandler;
  testID?: string;
}

export function Card({ gap = 'md', isList, isInset, onPress, ...props }: CardProps): ReactNode {
  const colors = useColors();
  const style = {
    backgroundColor: isInset ? colors.inset : colors.card,
    borderRadius: isInset ? RADIUS.field : RADIUS.card,
    paddingHorizontal: isInset ? SPACE.md : SPACE.lg,
    paddingVertical: isList ? SPACE.xs : isInset ? SPACE.md : SPACE.lg,
    gap: isList ? 0 : SPACE[gap],
  };
  return onPress ? (
    <Touchable onPress={onPress} style={style} {...props} />
  ) : (
    <View style={style} {...props} />
  );
}

/** The dark green card for a screen's main figure. What stands on it takes light colours by itself. */
export function HeroCard({ children, gap = 'md' }: Pick<CardProps, 'children' | 'gap'>): ReactNode {
  return (
    <View
      style={{
        backgroundColor: useColors().brand,
        borderRadius: RADIUS.card,
        padding: SPACE.lg,
        gap: SPACE[gap],
      }}
    >
      <Palette value={ON_BRAND}>{children}</Palette>
    </View>
  );
}

/** A heading, with an optional small action beside it, over its content. */
export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <View>
      <Row
        justify="between"
        lineGap="none"
        wrap
        style={{
          minHeight: TOUCH_TARGET,
          alignContent: 'center',
          marginTop: -SPACE.sm,
          paddingHorizontal: 2,
        }}
      >
        <Text variant="strong" role="heading">
          {title}
        </Text>
        {action}
      </Row>
      <View style={{ gap: SPACE.md }}>{children}</View>
    </View>
  );
}
