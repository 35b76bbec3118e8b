import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsInSight } from '../api';
import { Icon, Text, useColors } from '../ui';
import { FONTS } from '../ui/theme';
import { Features, screensOf, useBadgeCount } from './contributions';
import { ScreenBoundary } from './screen-boundary';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 62;

function TabLayout({ routeKey, children }: { routeKey: string; children: ReactNode }): ReactNode {
  const isChosen = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return (
    <IsInSight value={isChosen}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </IsInSight>
  );
}

export function Tabs(): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const countOf = useBadgeCount();
  const tabs = screensOf(useContext(Features), 'main')
    .flatMap(({ tab, ...screen }) => (tab ? [{ ...screen, ...tab }] : []))
    .sort((one, other) => one.order - other.order);
  return (
    <Tab.Navigator
      screenLayout={({ children, route }) => <TabLayout routeKey={route.key}>{children}</TabLayout>}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 3 },
        tabBarBadgeStyle: {
          backgroundColor: colors.danger,
          color: colors.onAction,
          fontFamily: FONTS.semibold,
          fontSize: 11,
          end: -10,
        },
      }}
    >
      {tabs.map(({ name, component, label, icon, badge }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: label,
            tabBarBadge: countOf(badge) || undefined,
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={22} color={focused ? 'action' : 'secondary'} />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                variant={focused ? 'label' : 'caption'}
                color={focused ? 'action' : 'secondary'}
                maxFontSizeMultiplier={1.1}
                numberOfLines={1}
                style={{ fontSize: 12 }}
              >
                {label}
              </Text>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
