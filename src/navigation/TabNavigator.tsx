import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TabRoutes } from './routes';
import { useIncomingLinks } from './useIncomingLinks';
import { Icon } from '../components/Icon';
import { sizes } from '../constants/theme';
import { typography } from '../constants/typography';
import { useActionSummary } from '../hooks/queries/actionSummary';
import { useActionItemAlerts } from '../hooks/useActionItemAlerts';
import { useCurrentUser } from '../hooks/useSession';
import { useTheme } from '../hooks/useTheme';
import { AssetsScreen } from '../screens/assets/AssetsScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { MeScreen } from '../screens/profile/MeScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import { hasRole } from '../utils/roles';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS = {
  Messages: 'file-tray',
  Assets: 'cube',
  Report: 'scan-circle',
  Statistics: 'stats-chart',
  Me: 'person',
} as const;

export function TabNavigator(): ReactNode {
  const user = useCurrentUser();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const messageCount = useActionSummary()?.messageCount;
  useIncomingLinks();
  useActionItemAlerts();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarIcon: ({ focused }) =>
          focused ? (
            <Icon name={TAB_ICONS[route.name]} size={25} color="blue" />
          ) : (
            <Icon name={`${TAB_ICONS[route.name]}-outline`} size={25} />
          ),
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelStyle: { ...typography.micro, fontWeight: 'normal' },
        tabBarBadgeStyle: { fontFamily: typography.badge.fontFamily, fontSize: 11 },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: sizes.tabBar + insets.bottom },
      })}
    >
      <Tab.Screen
        name="Messages"
        component={MessagesScreen}
        options={
          messageCount
            ? {
                tabBarBadge: messageCount,
                // The default label on iOS omits the badge.
                tabBarAccessibilityLabel: `${messageCount} waiting in Messages`,
              }
            : undefined
        }
      />
      <Tab.Screen name="Assets" component={AssetsScreen} />
      <Tab.Screen name="Report" component={ReportScreen} />
      {hasRole(user, 'admin', 'approver') && (
        <Tab.Screen name="Statistics" component={StatisticsScreen} />
      )}
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
