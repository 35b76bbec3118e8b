import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile, type IconType } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { RADIUS, SPACE, type Tone, useColors, useTone } from './theme';

const TONE_ICONS: Record<Tone, IconType> = {
  neutral: Info,
  success: Check,
  pending: Clock,
  danger: CircleAlert,
};

export function StatusBadge({
  label,
  tone,
  icon,
}: {
  label: string;
  tone: Tone;
  icon?: IconType;
}): ReactNode {
  const { ink, tint } = useTone(tone);
  const Drawing = icon ?? TONE_ICONS[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tint }]}>
      <Drawing aria-hidden size={12} strokeWidth={2.5} color={ink} />
      <Text variant="label" style={{ color: ink, fontSize: 12 }}>
        {label}
      </Text>
    </Row>
  );
}

interface NoticeProps {
  tone?: Tone;
  icon?: IconType;
  title?: string;
  message?: string;
  /** Small buttons, under the words. */
  children?: ReactNode;
}

export function Notice({ tone = 'neutral', icon, title, message, children }: NoticeProps): ReactNode {
  const { ink, tint } = useTone(tone);
  const { line } = useColors();
  const Drawing = icon ?? TONE_ICONS[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      align="start"
      gap="sm"
      padding="md"
      style={[styles.notice, { backgroundColor: tint, borderColor: tone === 'neutral' ? line : tint }]}
    >
      <View aria-hidden style={styles.noticeIcon}>
        <Drawing size={18} color={ink} />
      </View>
      <Stack gap="xs" align="start" grow>
        {title ? (
          <Text variant="strong" style={{ color: ink }}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant={title ? 'caption' : 'body'} style={{ color: ink }}>
            {message}
          </Text>
        ) : null}
        {children}
      </Stack>
    </Row>
  );
}

/** `share` runs from 0 to 1. */
export function ProgressBar({
  share,
  label,
  tone = 'success',
}: {
  share: number;
  label: string;
  tone?: Tone;
}): ReactNode {
  const percent = Math.floor(100 * Math.min(1, Math.max(0, share || 0)));
  const track = { backgroundColor: useColors().line };
  const fill = { backgroundColor: useTone(tone).ink };
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, track]}
    >
      <View style={[styles.bar, fill, { width: `${percent}%` }]} />
    </View>
  );
}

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
            </Stack>
            {time ? (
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
  badge: { paddingHorizontal: SPACE.sm, paddingVertical: 1, borderRadius: RADIUS.round },
  notice: { borderRadius: RADIUS.field, borderWidth: 1, paddingVertical: 10 },
  noticeIcon: { paddingTop: 1.5 },
  bar: { height: 8, borderRadius: RADIUS.round },
  thread: { flex: 1, width: 2 },
  step: { paddingBottom: SPACE.md },
  time: { paddingTop: 2, fontVariant: ['tabular-nums'] },
});
