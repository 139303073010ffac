import { CONTENT_KINDS } from '@atiya/core/schemas/content';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { radii, spacing } from '@/theme/tokens';

import { CONTENT_SECTIONS, THUMBNAIL_CREDITS } from './contentSections';
import { useArticles } from './useArticles';

export function ReadSection(): ReactElement {
  const navigation = useNavigation();
  // Stores every article for offline reading as soon as the tab has been opened.
  useArticles();

  return (
    <>
      <SectionHeader title="Read" />
      <RowGroup>
        {CONTENT_KINDS.map((kind) => {
          const { thumbnail, ...rowText } = CONTENT_SECTIONS[kind];
          return (
            <ListRow
              key={kind}
              {...rowText}
              leading={<Image source={thumbnail} style={styles.thumbnail} />}
              onPress={() => navigation.navigate('ContentList', { kind })}
            />
          );
        })}
      </RowGroup>
      <AppText variant="caption" style={styles.credits}>
        {THUMBNAIL_CREDITS}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 52, height: 52, borderRadius: radii.button },
  credits: { marginTop: -spacing.tiny, paddingHorizontal: spacing.card, fontSize: 11 },
});
