import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { IconButton } from './button';
import { Icon, IconTile, type IconType } from './icon';
import { Row, Stack, useIsLargeText } from './layout';
import { type Ink, Text } from './text';
import { LIGHT, SPACE, type Tone, useColors } from './theme';
import { copyText } from './toast';
import { type PressHandler, Touchable, usePress } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconType;
  tone?: Tone;
  /** In place of the icon, such as an `Avatar`. */
  leading?: ReactNode;
  /** Figures or a status, which go under the title when text is large. It takes the chevron's place. */
  trailing?: ReactNode;
  /** A switch or icon, which always stays at the side. It takes the chevron's place. */
  control?: ReactNode;
  /** Cuts the title and subtitle to one line each. */
  isCompact?: boolean;
  onPress?: PressHandler;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  control,
  isCompact,
  onPress,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const numberOfLines = isCompact && !isLargeText ? 1 : undefined;
  const hasChevron = onPress && trailing === undefined && control === undefined;
  const content = (
    <>
      {leading ?? (icon && !isLargeText && <IconTile icon={icon} tone={tone} />)}
      <Stack gap="none" grow>
        <Text variant="strong" numberOfLines={numberOfLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && trailing ? (
          <Row gap="sm" wrap>
            {trailing}
          </Row>
        ) : null}
      </Stack>
      {!isLargeText && trailing ? (
        <Stack gap="none" align="end">
          {trailing}
        </Stack>
      ) : null}
      {hasChevron ? <Icon icon={ChevronRight} color="secondary" /> : control}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  /** A promise that fails is shown as a toast. */
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

export function SwitchRow({ title, subtitle, icon, value, onChange, disabled }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const { press } = usePress(() => onChange(!value));
  // The web's switch has a colour of its own for the thumb while it is on.
  const thumb = { thumbColor: LIGHT.card, activeThumbColor: LIGHT.card };
  const control = (
    <Switch
      aria-label={title}
      value={value}
      disabled={disabled}
      onValueChange={press}
      trackColor={{ true: colors.action, false: colors.fieldLine }}
      style={styles.control}
      {...thumb}
    />
  );
  return <ListRow title={title} subtitle={subtitle} icon={icon} control={control} />;
}

export interface Detail {
  label: string;
  value: string;
  color?: Ink;
  /** For a long code that is seldom read. */
  isQuiet?: boolean;
  canCopy?: boolean;
}

/** Labels and their values. Entries that are not rows are skipped, so `condition && row` can stand in the list. */
export function DetailRows({
  rows,
}: {
  rows: readonly (Detail | false | null | undefined | '')[];
}): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Stack>
      {rows.map(
        (row, index) =>
          typeof row === 'object' &&
          row && (
            <Row key={index} align="start" wrap={isLargeText} lineGap="none" testID={`detail-${row.label}`}>
              <Text color="secondary" style={isLargeText ? styles.labelAbove : styles.label}>
                {row.label}
              </Text>
              <Text
                variant={row.isQuiet ? 'caption' : 'strong'}
                color={row.color}
                align={isLargeText ? 'left' : 'right'}
                grow
                selectable
              >
                {row.value}
              </Text>
              {row.canCopy && (
                <View style={styles.copy}>
                  <IconButton
                    icon={Copy}
                    size={16}
                    color="action"
                    label={`Copy ${row.label.toLowerCase()}`}
                    onPress={() => copyText(row.value, row.label)}
                  />
                </View>
              )}
            </Row>
          ),
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 52,
    paddingVertical: SPACE.sm,
  },
  control: { minHeight: 26, minWidth: 46 },
  labelAbove: { width: '100%' },
  label: { maxWidth: '55%', flexShrink: 0 },
  copy: { margin: -SPACE.md, marginLeft: -SPACE.lg },
});
