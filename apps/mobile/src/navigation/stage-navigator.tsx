import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useContext, useMemo, useState } from 'react';
import { useUser } from '../state';
import { useColors } from '../ui';
import { SheetHost } from '../ui/sheet-host';
import { Features, Slot, screensOf } from './contributions';
import type { Stage } from './feature';
import { TABS, linkingFor } from './linking';
import { ScreenBoundary } from './screen-boundary';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator();

/** One stage's screens, with a history and sheets of their own. */
export function StageNavigator({ stage }: { stage: Stage }): ReactNode {
  const features = useContext(Features);
  const user = useUser();
  const theme = useNavigationTheme();
  const [isReady, setReady] = useState(false);
  const isMain = stage === 'main';
  const screens = useMemo(() => screensOf(features, stage), [features, stage]);
  const linking = useMemo(() => (isMain ? linkingFor(screens) : undefined), [isMain, screens]);
  if (screens.length === 0) return null;

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <SheetHost>
        <Stack.Navigator
          initialRouteName={isMain ? TABS : screens.find((screen) => screen.isEntry?.(user, stage))?.name}
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
        >
          {isMain && <Stack.Screen name={TABS} component={Tabs} />}
          {screens.map(
            ({ name, component, tab }) =>
              !tab && <Stack.Screen key={name} name={name} component={component} />,
          )}
        </Stack.Navigator>
        {isMain && isReady && <Slot name="background" props={{}} />}
      </SheetHost>
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const { action, page, card, text, line, danger } = useColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      colors: { primary: action, background: page, card, text, border: line, notification: danger },
    }),
    [action, page, card, text, line, danger],
  );
}
