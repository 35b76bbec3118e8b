import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './api/query-client';
import { restoreCache } from './api/saved-cache';
import { useServerSync } from './api/use-server-sync';
import { hideFromAppSwitcher } from './device/app-switcher';
import { Features } from './navigation/contributions';
import { Stages } from './navigation/stages';
import { FEATURES } from './registry';
import { lockAfterAbsence } from './state/lock';
import { COLUMN_WIDTH, useColors } from './ui/theme';
import { Toasts } from './ui/toast';

restoreCache();

export function App(): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <SafeAreaProvider>
        <Features value={FEATURES}>
          <Shell />
        </Features>
      </SafeAreaProvider>
    </QueryClientProvider>
  );
}

function Shell(): ReactNode {
  const colors = useColors();
  const [hasFonts, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold });
  useServerSync();
  useEffect(lockAfterAbsence, []);
  useEffect(() => void hideFromAppSwitcher(), []);

  // A browser swaps the font in when it arrives, so a slow connection need not wait for it.
  const canDraw = hasFonts || fontError !== null || Platform.OS === 'web';
  return (
    <View style={{ flex: 1, alignItems: 'center', backgroundColor: colors.line }}>
      <StatusBar style="auto" />
      <View
        role="main"
        style={{
          flex: 1,
          width: '100%',
          maxWidth: COLUMN_WIDTH,
          overflow: 'hidden',
          backgroundColor: colors.page,
        }}
      >
        {canDraw && <Stages />}
        <Toasts />
      </View>
    </View>
  );
}
