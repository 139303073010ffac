import { IMPORT_TOO_LARGE_MESSAGE, MAX_IMPORT_BYTES } from '@atiya/core/schemas/importFile';
import { useField } from 'formik';
import type { ReactElement } from 'react';

import { useDevice } from '@/device/DeviceContext';
import { UserFacingError } from '@/services/ApiError';
import { showErrorToast } from '@/services/errorToasts';

import { Button } from '../Button';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

type Props = FieldProps & { placeholder: string };

/** Text for an import, which the user pastes or loads from a file. */
export function FileTextField(props: Props): ReactElement {
  const { files } = useDevice();
  const [, , { setValue }] = useField<string>(props.name);

  async function loadFile(): Promise<void> {
    const document = await files.pickDocument();
    if (document === null) return;
    if (document.byteCount > MAX_IMPORT_BYTES) throw new UserFacingError(IMPORT_TOO_LARGE_MESSAGE);
    await setValue(await document.readText());
  }

  return (
    <>
      <Button
        label="Choose a file"
        variant="outlined"
        icon="document-outline"
        onPress={() => loadFile().catch(showErrorToast)}
      />
      <TextField {...props} multiline autoCapitalize="none" autoCorrect={false} />
    </>
  );
}
