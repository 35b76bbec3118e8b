import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile, type IconType } from './icon';
import { Row, Stack, useIsLargeText } from './layout';
import { TONE_ICONS } from './status';
import { Text } from './text';
import { SPACE, type Tone, useColors } from './theme';

export interface TimelineEntry {
  title: string;
  note?: string;
  time?: string;
  /** `success` for what is done, `pending` for what is awaited, `neutral` for what lies ahead. */
  tone?: Tone;
  icon?: IconType;
}

export function Timeline({ entries }: { entries: readonly TimelineEntry[] }): ReactNode {
  const { line } = useColors();
  const isLargeText = useIsLargeText();
  return (
    <View role="list">
      {entries.map(({ title, note, time, tone = 'success', icon }, index) => {
        const isLast = index === entries.length - 1;
        return (
          <Row key={index} role="listitem" align="stretch">
            <Stack gap="none" align="center">
              <IconTile
                icon={icon ?? (tone === 'neutral' ? Clock : TONE_ICONS[tone])}
                tone={tone}
                size={22}
                isRound
              />
              {!isLast && <View style={[styles.thread, { backgroundColor: line }]} />}
            </Stack>
            <Stack gap="none" grow style={!isLast && styles.step}>
              <Text color={tone === 'neutral' ? 'secondary' : 'text'}>{title}</Text>
              {note ? <Text variant="caption">{note}</Text> : null}
              {time && isLargeText ? <Text variant="caption">{time}</Text> : null}
            </Stack>
            {time && !isLargeText ? (
              <Text variant="caption" style={styles.time}>
                {time}
              </Text>
            ) : null}
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1, width: 2 },
  step: { paddingBottom: SPACE.md },
  time: { paddingTop: 2, fontVariant: ['tabular-nums'] },
});
