import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigator, useShortcuts } from '../../navigation';
import { Card, IconTile, Row, SPACE, Text, Touchable, useIsLargeText } from '../../ui';

export function QuickActions(): ReactNode {
  const navigator = useNavigator();
  const width = useIsLargeText() ? '50%' : '25%';
  return (
    <Card>
      <Row gap="none" align="start" wrap style={styles.grid}>
        {useShortcuts('quickActions').map(({ label, icon, to }) => (
          <Touchable key={label} onPress={() => navigator.open(...to)} style={[styles.action, { width }]}>
            <IconTile icon={icon} />
            <Text variant="caption" color="text" align="center">
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -SPACE.md, marginVertical: -SPACE.sm },
  action: { alignItems: 'center', gap: SPACE.xs, paddingVertical: 6 },
});
