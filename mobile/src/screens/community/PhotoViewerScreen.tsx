import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { QueryContent } from '@/components/QueryContent';
import { PhotoCaption } from '@/features/photos/PhotoCaption';
import { usePhoto } from '@/features/photos/photoQueries';
import { ZoomablePhoto } from '@/features/photos/ZoomablePhoto';
import { useReportAction } from '@/features/reports/useReportAction';
import { useMember } from '@/state/sessionStore';
import { colors } from '@/theme/tokens';

type Props = StaticScreenProps<{ photoId: string }>;

export function PhotoViewerScreen({ route }: Props): ReactElement {
  const { photoId } = route.params;
  const navigation = useNavigation();
  const member = useMember();
  const reportTarget = useReportAction();
  const query = usePhoto(photoId);
  const photo = query.data;

  const headerAction =
    photo && photo.memberId === member?.id ? (
      <IconButton
        icon="create-outline"
        label="Edit photo"
        onPress={() => navigation.navigate('PhotoEditor', { photoId })}
      />
    ) : (
      <IconButton
        icon="flag-outline"
        label="Report photo"
        onPress={() => reportTarget({ targetType: 'photo', targetId: photoId })}
      />
    );

  return (
    <ScreenFrame
      isBehindHeader
      headerAction={photo && headerAction}
      footer={photo && <PhotoCaption photo={photo} />}
    >
      <View style={styles.content}>
        <QueryContent
          query={query}
          skeleton={<ActivityIndicator aria-label="Loading" color={colors.accent} />}
        >
          {(loadedPhoto) => <ZoomablePhoto photo={loadedPhoto} />}
        </QueryContent>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center' },
});
