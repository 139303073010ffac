import { useFormikContext } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@/theme/tokens';

import { AppText } from '../AppText';
import { useFieldFrameRef } from './FieldFrameRegistry';

export type FieldProps = { name: string; label: string; hint?: string };

type Props = FieldProps & { children: ReactNode };

/** Returns the field's error once the user has left the field or tried to submit. */
export function useFieldError(name: string): string | undefined {
  const { getFieldMeta, submitCount } = useFormikContext();
  const { error, touched } = getFieldMeta(name);
  return touched || submitCount > 0 ? error : undefined;
}

export function FieldFrame({ name, label, hint, children }: Props): ReactElement {
  const error = useFieldError(name);
  const frameRef = useFieldFrameRef(name);

  return (
    <View ref={frameRef} style={fieldStyles.frame}>
      <AppText variant="smallLabel" color="bodyText">
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText variant="secondary" color="error" role="alert">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  frame: { gap: 6 },
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.cardEnd,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.error },
});
