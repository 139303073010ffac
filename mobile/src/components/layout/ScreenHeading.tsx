import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { BrandBar } from './BrandBar';
import { useIsTabScreen } from './ScreenFrame';

export type ScreenHeadingProps = {
  eyebrow: string;
  title: string;
  subtitle?: string;
  /** Shown at the right of the title, or below it when there is no room. */
  titleAccessory?: ReactNode;
};

export function ScreenHeading({
  eyebrow,
  title,
  subtitle,
  titleAccessory,
}: ScreenHeadingProps): ReactElement {
  const isTabScreen = useIsTabScreen();

  return (
    <>
      {isTabScreen && <BrandBar />}
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="eyebrow">{eyebrow}</AppText>
          <AppText variant="screenTitle" role="heading">
            {title}
          </AppText>
          {subtitle ? <AppText color="secondaryText">{subtitle}</AppText> : null}
        </View>
        {titleAccessory}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.small },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
