import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import { messageOf } from '../api';
import { Button } from './button';
import { Card } from './card';
import { IconTile, type IconType } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { RADIUS, SPACE, type Tone, useColors } from './theme';

export function Skeleton({
  height = 14,
  width = '100%',
}: {
  height?: number;
  width?: DimensionValue;
}): ReactNode {
  return (
    <View
      style={{
        height,
        width,
        borderRadius: height > 60 ? RADIUS.card : RADIUS.field,
        backgroundColor: useColors().line,
      }}
    />
  );
}

export function SkeletonRows({ count = 4 }: { count?: number }): ReactNode {
  return (
    <View role="progressbar" aria-label="Loading">
      <Card gap="lg">
        {Array.from({ length: count }, (_, index) => (
          <Row key={index}>
            <Skeleton height={44} width={44} />
            <Stack gap="sm" grow>
              <Skeleton width="60%" />
              <Skeleton width="35%" height={10} />
            </Stack>
          </Row>
        ))}
      </Card>
    </View>
  );
}

interface EmptyStateProps {
  icon: IconType;
  tone?: Tone;
  title: string;
  /** What to do next. */
  message?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" padding="lg" style={{ paddingVertical: SPACE.xl }}>
      <IconTile icon={icon} tone={tone} size={56} isRound />
      <Stack gap="xs">
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}

export interface Read<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: Read<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Draws what is known, even if it could not be refreshed; otherwise the offline, error or loading state. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title="No connection"
        message="This will load as soon as you are back online."
      />
    );
  }
  if (!query.error) return skeleton;
  return (
    <EmptyState icon={CircleAlert} tone="danger" title="This didn't load" message={messageOf(query.error)}>
      <Button label="Retry" variant="secondary" isSmall onPress={() => query.refetch()} />
    </EmptyState>
  );
}
