import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconType } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { RADIUS, SPACE, type Tone, useColors, useTone } from './theme';

export const TONE_ICONS: Record<Tone, IconType> = {
  neutral: Info,
  success: Check,
  pending: Clock,
  danger: CircleAlert,
};

export interface StatusLook {
  label: string;
  tone: Tone;
  icon?: IconType;
}

export function StatusBadge({ label, tone, icon }: StatusLook): ReactNode {
  const { ink, tint } = useTone(tone);
  const Drawing = icon ?? TONE_ICONS[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tint }]}>
      <Drawing aria-hidden size={12} strokeWidth={2.5} color={ink} />
      <Text variant="label" maxFontSizeMultiplier={1.6} style={{ color: ink, fontSize: 12 }}>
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
        {children ? <View style={styles.actions}>{children}</View> : null}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: SPACE.sm, paddingVertical: 1, borderRadius: RADIUS.round },
  notice: { borderRadius: RADIUS.field, borderWidth: 1, paddingVertical: 10 },
  actions: { maxWidth: '100%', paddingTop: SPACE.xs, gap: SPACE.xs, alignItems: 'flex-start' },
  noticeIcon: { paddingTop: 1.5 },
});
