import { isAdmin } from '@atiya/core/rules/access';
import type { Photo } from '@atiya/core/schemas/photo';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { useMember } from '@/state/sessionStore';
import { spacing } from '@/theme/tokens';

import { PhotoFacts } from './PhotoFacts';
import { getPhotoRestriction } from './photoRestriction';
import { PhotoReviewButtons } from './PhotoReviewButtons';

type Props = { photo: Photo };

const MAX_HEIGHT_FRACTION = 0.35;

export function PhotoCaption({ photo }: Props): ReactElement {
  const member = useMember();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const restriction = getPhotoRestriction(photo);

  return (
    <>
      <ScrollView style={{ maxHeight }} contentContainerStyle={styles.content} bounces={false}>
        <View>
          <AppText variant="sectionTitle" role="heading">
            {photo.title}
          </AppText>
          <AppText variant="secondary">{`Shared by ${photo.memberName}`}</AppText>
        </View>
        {restriction && photo.memberId === member?.id && (
          <Notice tone={restriction.tone} message={restriction.explanation} />
        )}
        <PhotoFacts photo={photo} />
      </ScrollView>
      {isAdmin(member) && <PhotoReviewButtons photo={photo} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.small },
});
