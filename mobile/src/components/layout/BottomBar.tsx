import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomBarStore } from '@/state/bottomBarStore';
import { colors, spacing } from '@/theme/tokens';

import { OfflineBanner } from './OfflineBanner';

type Props = { footer?: ReactNode; onHeightChange?: (height: number) => void };

/** The offline banner and a screen's footer, above the tab bar, the home bar or the keyboard. */
export function BottomBar({ footer, onHeightChange }: Props): ReactElement {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [height, setHeight] = useState(0);
  // A tab bar's height includes the safe area, and a tab's screen ends above it.
  const bottomOffset = tabBarHeight ?? insets.bottom;
  const paddingBottom = tabBarHeight === undefined ? insets.bottom : 0;

  useEffect(() => {
    if (isFocused) useBottomBarStore.setState({ height, bottomOffset });
  }, [isFocused, height, bottomOffset]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setHeight(nativeEvent.layout.height);
    onHeightChange?.(nativeEvent.layout.height);
  }

  return (
    <KeyboardStickyView
      offset={{ opened: bottomOffset }}
      style={[{ paddingBottom }, Boolean(footer) && styles.bar]}
    >
      <View testID="bottom-bar" onLayout={handleLayout}>
        <OfflineBanner />
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.accentFill, backgroundColor: colors.bar },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.medium,
  },
});
