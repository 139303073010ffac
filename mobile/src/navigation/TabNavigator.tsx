import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { CommunityScreen } from '@/screens/community/CommunityScreen';
import { EventsScreen } from '@/screens/events/EventsScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { SkyScreen } from '@/screens/sky/SkyScreen';
import { colors } from '@/theme/tokens';

const styles = StyleSheet.create({
  bar: { borderTopColor: colors.accentFill, borderTopWidth: 1 },
  label: { fontSize: 11, lineHeight: 14, marginHorizontal: -5, maxWidth: '130%', flexShrink: 0 },
  icon: { height: 25 },
});

function createTabOptions(
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? activeIcon : inactiveIcon}
        size={23}
        color={focused ? 'accent' : 'secondaryText'}
      />
    ),
  };
}

export const TabNavigator = createBottomTabNavigator({
  screenOptions: {
    headerShown: false,
    tabBarActiveTintColor: colors.highlight,
    tabBarInactiveTintColor: colors.secondaryText,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: styles.bar,
    tabBarLabelStyle: styles.label,
    tabBarIconStyle: styles.icon,
  },
  screens: {
    Home: { screen: HomeScreen, options: createTabOptions('home', 'home-outline') },
    Events: { screen: EventsScreen, options: createTabOptions('calendar', 'calendar-outline') },
    Sky: { screen: SkyScreen, options: createTabOptions('moon', 'moon-outline') },
    Community: { screen: CommunityScreen, options: createTabOptions('people', 'people-outline') },
    Profile: {
      screen: ProfileScreen,
      options: createTabOptions('person-circle', 'person-circle-outline'),
    },
  },
});
