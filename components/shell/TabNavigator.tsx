import { Tabs } from 'expo-router/js-tabs';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Icon,
  type IconName,
  playSelectionHaptic,
  sizes,
  typography,
  useColors,
} from '@/design-system';
import { useUser } from '@/hooks/useUser';
import { REFETCH_OPTIONS } from '@/services/api/base';
import { useGetUnreadCountsQuery } from '@/services/api/chat';
import { useGetDashboardQuery } from '@/services/api/repairs';
import { formatCappedCount } from '@/utils/text';

/** Below this width, "Favourites" does not fit its tab at the usual size. */
const MIN_FULL_LABEL_WIDTH = 350;

function buildTabOptions(title: string, icon: IconName, activeIcon: IconName, badgeCount = 0) {
  const badge = formatCappedCount(badgeCount);
  return {
    title,
    tabBarAccessibilityLabel: badgeCount > 0 ? `${title}, ${badge}` : title,
    tabBarBadge: badgeCount > 0 ? badge : undefined,
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <Icon name={focused ? activeIcon : icon} size={24} color={focused ? 'brand' : 'secondary'} />
    ),
  };
}

export function TabNavigator() {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const narrowLabelStyle = useWindowDimensions().width < MIN_FULL_LABEL_WIDTH && { fontSize: 10 };
  const isWorkshop = useUser()?.role === 'workshop';
  const { data: unread } = useGetUnreadCountsQuery(undefined, REFETCH_OPTIONS);
  const { data: dashboard } = useGetDashboardQuery(undefined, {
    ...REFETCH_OPTIONS,
    skip: !isWorkshop,
  });
  const unreadCount = unread ? unread.job + unread.general : 0;

  return (
    <Tabs
      screenListeners={{ tabPress: playSelectionHaptic }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.brand,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          ...typography.tab,
          ...narrowLabelStyle,
          fontWeight: 'normal',
          marginHorizontal: -5,
        },
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: {
          end: -10,
          fontFamily: typography.tab.fontFamily,
          fontSize: typography.tab.fontSize,
          color: colors.onAccent,
          backgroundColor: colors.primaryStart,
        },
        tabBarStyle: {
          height: sizes.tabBar + bottom,
          paddingTop: 4,
          backgroundColor: colors.card,
          borderTopColor: colors.hairline,
        },
      }}
    >
      <Tabs.Screen name="index" options={buildTabOptions('Home', 'home-outline', 'home')} />
      <Tabs.Screen
        name="requests"
        options={buildTabOptions(
          'Requests',
          'document-text-outline',
          'document-text',
          dashboard?.openRequestCount,
        )}
      />
      <Tabs.Protected guard={isWorkshop}>
        <Tabs.Screen
          name="jobs"
          options={buildTabOptions('Jobs', 'construct-outline', 'construct')}
        />
      </Tabs.Protected>
      <Tabs.Screen
        name="chats"
        options={buildTabOptions('Chats', 'chatbubble-outline', 'chatbubble', unreadCount)}
      />
      <Tabs.Protected guard={!isWorkshop}>
        <Tabs.Screen
          name="favourites"
          options={buildTabOptions('Favourites', 'heart-outline', 'heart')}
        />
      </Tabs.Protected>
      <Tabs.Screen
        name="account"
        options={buildTabOptions('Account', 'person-outline', 'person')}
      />
    </Tabs>
  );
}
