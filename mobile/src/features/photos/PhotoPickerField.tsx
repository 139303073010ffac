import { Image } from 'expo-image';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import {
  FieldFrame,
  type FieldProps,
  fieldStyles,
  useFieldError,
} from '@/components/form/FieldFrame';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { RemoteImage } from '@/components/RemoteImage';
import { Touchable } from '@/components/Touchable';
import { useDevice } from '@/device/DeviceContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { pickImage } from '@/services/pickImage';
import type { DraftPhoto } from '@/state/journalDraftStore';
import { colors, radii, spacing } from '@/theme/tokens';

export type PickedPhoto = { origin: 'picker'; uri: string };

export type PhotoFieldValue = PickedPhoto | DraftPhoto | null;

export function PhotoPickerField(fieldProps: FieldProps): ReactElement {
  const { files } = useDevice();
  const [{ value }, , { setValue }] = useField<PhotoFieldValue>(fieldProps.name);
  const isInvalid = useFieldError(fieldProps.name) !== undefined;
  const picker = useApiMutation(pickImage, []);

  function choosePhoto(): void {
    picker.run(undefined, (uri) => {
      if (uri !== null) void setValue({ origin: 'picker', uri });
    });
  }

  if (value === null) {
    return (
      <FieldFrame {...fieldProps}>
        <Touchable
          disabled={picker.isPending}
          onPress={choosePhoto}
          style={[fieldStyles.box, styles.emptyBox, isInvalid && fieldStyles.invalidBox]}
        >
          {picker.isPending ? (
            <ActivityIndicator color={colors.accent} />
          ) : (
            <IconTile icon="image-outline" />
          )}
          <AppText variant="label" color="accentText">
            Choose a photo
          </AppText>
        </Touchable>
      </FieldFrame>
    );
  }

  return (
    <FieldFrame {...fieldProps}>
      <View>
        {value.origin === 'server' ? (
          <RemoteImage path={value.path} isPrivate {...previewProps} />
        ) : (
          <Image
            source={
              value.origin === 'picker' ? value.uri : files.getPersistedFileUri(value.fileName)
            }
            cachePolicy="none"
            {...previewProps}
          />
        )}
        <View style={styles.removeButton}>
          <IconButton icon="close" label="Remove the photo" onPress={() => void setValue(null)} />
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  emptyBox: {
    minHeight: 104,
    justifyContent: 'center',
    gap: spacing.medium,
    borderStyle: 'dashed',
  },
  preview: { height: 220, borderRadius: radii.button, backgroundColor: colors.cardEnd },
  removeButton: { position: 'absolute', top: spacing.small, right: spacing.small },
});

const previewProps = {
  accessible: true,
  accessibilityLabel: 'The chosen photo',
  contentFit: 'contain',
  style: styles.preview,
} as const;
