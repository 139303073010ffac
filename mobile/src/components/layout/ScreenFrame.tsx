import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useHeaderHeight } from '@react-navigation/elements';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useLayoutEffect } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme/tokens';

import { NightBackground } from './NightBackground';
import { OfflineBanner } from './OfflineBanner';

export type ScreenFrameOptions = {
  /** Shown at the right of the native header. Not for tabs. */
  headerAction?: ReactNode;
  /** Fixed at the bottom, above the keyboard and the home bar. */
  footer?: ReactNode;
};

type Props = ScreenFrameOptions & {
  /** Lets the content start behind the header and the status bar. */
  isBehindHeader?: boolean;
  onFooterLayout?: (event: LayoutChangeEvent) => void;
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
  onFooterLayout,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const isTabScreen = useIsTabScreen();
  const topInset = isTabScreen ? insets.top : headerHeight;
  const bottomInset = isTabScreen ? 0 : insets.bottom;

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: headerAction ? () => headerAction : undefined });
  }, [navigation, headerAction]);

  return (
    <View style={[styles.screen, !isBehindHeader && { paddingTop: topInset }]}>
      <NightBackground />
      <View style={styles.screen}>{children}</View>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <View
          onLayout={onFooterLayout}
          style={[{ paddingBottom: bottomInset }, Boolean(footer) && styles.bottomBar]}
        >
          <OfflineBanner />
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bottomBar: { borderTopWidth: 1, borderTopColor: colors.accentFill, backgroundColor: colors.bar },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.medium,
  },
});
