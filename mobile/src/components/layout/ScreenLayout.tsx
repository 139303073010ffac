import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '@/theme/tokens';

import { ScreenFrame, type ScreenFrameOptions } from './ScreenFrame';
import { ScreenHeading, type ScreenHeadingProps } from './ScreenHeading';
import { useCollapsingTitle } from './useCollapsingTitle';
import { useRefreshControl } from './useRefreshControl';

type Props = ScreenHeadingProps &
  ScreenFrameOptions & {
    /** Full-width art above the heading, which starts behind the header. */
    hero?: ReactNode;
    /** Replaces the standard heading. */
    heading?: ReactNode;
    onRefresh?: () => Promise<unknown>;
    scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
    contentRef?: Ref<View>;
    children: ReactNode;
  };

/** Leaves room below the caret for the field's padding and a line of its hint or error. */
const CARET_CLEARANCE = 48;

/** A scrolling screen. Its children are spaced evenly, and a focused field stays above the keyboard. */
export function ScreenLayout({
  hero,
  heading,
  headerAction,
  footer,
  onRefresh,
  scrollViewRef,
  contentRef,
  children,
  ...headingProps
}: Props): ReactElement {
  const handleScroll = useCollapsingTitle(headingProps.title);
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame
      headerAction={headerAction}
      footer={footer}
      isBehindHeader={Boolean(hero)}
      onFooterHeightChange={setFooterHeight}
    >
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        testID="screen-scroll-view"
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={handleScroll}
        scrollEventThrottle={16}
      >
        {hero}
        <View ref={contentRef} style={styles.content}>
          {heading ?? <ScreenHeading {...headingProps} />}
          {children}
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium, padding: spacing.screen, paddingTop: spacing.small },
});
