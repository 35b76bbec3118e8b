import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from './theme';

/** One line that scrolls sideways, out to the screen's edges. */
export function SideScroll({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.sideScroll}
      contentContainerStyle={styles.sideContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sideScroll: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  sideContent: { paddingHorizontal: SPACE.lg, gap: SPACE.sm },
});
