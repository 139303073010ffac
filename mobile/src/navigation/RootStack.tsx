import { type StaticParamList, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { AdminScreen } from '@/screens/admin/AdminScreen';
import { colors } from '@/theme/tokens';

import { accountScreens } from './accountScreens';
import { discussionScreens } from './discussionScreens';
import { eventScreens } from './eventScreens';
import { journalScreens } from './journalScreens';
import { objectScreens } from './objectScreens';
import { photoScreens } from './photoScreens';
import { planningScreens } from './planningScreens';
import { publishingScreens } from './publishingScreens';
import { skyScreens } from './skyScreens';
import { skyDataScreens } from './skyDataScreens';
import { TabNavigator } from './TabNavigator';

function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />;
}

/** Detail screens open over the tabs, so that any tab can open any of them and Back returns to it. */
export const RootStack = createNativeStackNavigator({
  screenOptions: {
    title: '',
    headerTransparent: true,
    headerShadowVisible: false,
    headerTitleAlign: 'center',
    headerTintColor: colors.text,
    headerBackButtonDisplayMode: 'minimal',
    // iOS 26 would draw a glass capsule around header actions, which have their own background.
    headerRightBackgroundVisible: false,
    // iOS 26 would treat any rightward drag, on a slider or a photo too, as the back gesture.
    fullScreenGestureEnabled: false,
    // iOS draws a back button of its own.
    headerLeft: Platform.OS === 'ios' ? undefined : () => <BackButton />,
  },
  screens: {
    Tabs: { screen: TabNavigator, options: { headerShown: false } },
    Admin: AdminScreen,
    ...accountScreens,
    ...discussionScreens,
    ...eventScreens,
    ...journalScreens,
    ...objectScreens,
    ...photoScreens,
    ...planningScreens,
    ...publishingScreens,
    ...skyScreens,
    ...skyDataScreens,
  },
});

type RootStackParamList = StaticParamList<typeof RootStack>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
