import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RemoteImage } from '@/components/RemoteImage';
import { radii, spacing } from '@/theme/tokens';

type Props = {
  thumbnailUrl: string | null;
  title: string;
  summary?: string;
  /** A short line of facts, such as a date or a reading time. */
  detail: string;
  onPress: () => void;
};

/** A list item for an article, a digest or a featured image. */
export function ThumbnailCard({
  thumbnailUrl,
  title,
  summary,
  detail,
  onPress,
}: Props): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        {thumbnailUrl !== null && <RemoteImage path={thumbnailUrl} style={styles.thumbnail} />}
        <View style={styles.text}>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="caption" color="accentText">
            {detail}
          </AppText>
        </View>
      </View>
      {summary ? (
        <AppText variant="secondary" numberOfLines={3}>
          {summary}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  thumbnail: { width: 90, height: 60, borderRadius: radii.tile },
  text: { flex: 1, gap: 2 },
});
