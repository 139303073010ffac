import { isVerifiedMember } from '@atiya/core/rules/access';
import type { Photo } from '@atiya/core/schemas/photo';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { useBlockAction } from '@/features/discussions/useBlockAction';
import { useReportAction } from '@/features/reports/useReportAction';
import { useGoBack } from '@/hooks/useGoBack';
import { useMember } from '@/state/sessionStore';
import { spacing } from '@/theme/tokens';

type Props = { photo: Photo };

export function PhotoActions({ photo: { id, memberId, memberName } }: Props): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const member = useMember();
  const confirmReport = useReportAction();
  const confirmBlock = useBlockAction();

  if (memberId === member?.id) {
    return (
      <IconButton
        icon="create-outline"
        label="Edit photo"
        onPress={() => navigation.navigate('PhotoEditor', { photoId: id })}
      />
    );
  }
  return (
    <View style={styles.row}>
      {isVerifiedMember(member) && (
        <IconButton
          icon="person-remove-outline"
          label="Block member"
          onPress={() => confirmBlock({ memberId, memberName, onBlocked: goBack })}
        />
      )}
      <IconButton
        icon="flag-outline"
        label="Report photo"
        onPress={() => confirmReport({ targetType: 'photo', targetId: id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.small },
});
