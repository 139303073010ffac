import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useHeaderHeight } from '@react-navigation/elements';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from './BottomBar';
import { NightBackground } from './NightBackground';

export type ScreenFrameOptions = {
  /** Shown at the right of the native header. Not for tabs. */
  headerAction?: ReactNode;
  /** Fixed at the bottom, above the keyboard and the home bar. */
  footer?: ReactNode;
};

type Props = ScreenFrameOptions & {
  /** Lets the content start behind the header and the status bar. */
  isBehindHeader?: boolean;
  onFooterHeightChange?: (height: number) => void;
  children: ReactNode;
};

export function useIsTabScreen(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** The background, safe areas, offline banner and footer of a screen. It does not scroll. */
export function ScreenFrame({
  headerAction,
  footer,
  isBehindHeader = false,
  onFooterHeightChange,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const isTabScreen = useIsTabScreen();
  const topInset = isTabScreen ? insets.top : headerHeight;

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: headerAction ? () => headerAction : undefined });
  }, [navigation, headerAction]);

  return (
    <View style={[styles.screen, !isBehindHeader && { paddingTop: topInset }]}>
      <NightBackground />
      <View style={styles.screen}>{children}</View>
      <BottomBar footer={footer} onHeightChange={onFooterHeightChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
