import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 62;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) =>
      focused ? <Icon name={activeIcon} /> : <Icon name={inactiveIcon} color="foreground-muted" />,
    tabBarLabel: ({ focused }) => (
      <Text
        variant="captionBold"
        color={focused ? 'foreground' : 'foreground-muted'}
        maxFontSizeMultiplier={1.25}
      >
        {title}
      </Text>
    ),
  };
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      }}
    >
      <Tab.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={createTabOptions(t('dashboard.title'), 'wallet', 'wallet-outline')}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={createTabOptions(t('history.title'), 'clock', 'clock-outline')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('settings.title'), 'cog', 'cog-outline')}
      />
    </Tab.Navigator>
  );
}
