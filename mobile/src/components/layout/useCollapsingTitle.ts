import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { colors } from '@/theme/tokens';

import { useIsTabScreen } from './ScreenFrame';

const COLLAPSE_OFFSET = 64;

/** Returns a scroll handler that moves `title` into the native header once the heading has scrolled away. */
export function useCollapsingTitle(
  title: string,
): (event: NativeSyntheticEvent<NativeScrollEvent>) => void {
  const navigation = useNavigation();
  const isTabScreen = useIsTabScreen();
  const wasCollapsed = useRef(false);

  return ({ nativeEvent }) => {
    const isCollapsed = nativeEvent.contentOffset.y > COLLAPSE_OFFSET;
    if (isTabScreen || isCollapsed === wasCollapsed.current) return;
    wasCollapsed.current = isCollapsed;
    navigation.setOptions({
      title: isCollapsed ? title : '',
      headerStyle: { backgroundColor: isCollapsed ? colors.bar : colors.transparent },
    });
  };
}
