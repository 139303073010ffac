import { MAX_MEMBER_IMPORT_ROWS } from '@atiya/core/rules/accountLimits';
import { importFileSchema } from '@atiya/core/schemas/importFile';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FileTextField } from '@/components/form/FileTextField';
import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { useForm } from '@/components/form/useForm';
import { previewMemberImport } from '@/features/applications/applicationQueries';

export function MemberImportScreen(): ReactElement {
  const navigation = useNavigation();
  const form = useForm({
    initialValues: { text: '' },
    schema: importFileSchema,
    onSubmit: async ({ text }) => ({ text, ...(await previewMemberImport(text)) }),
    onSuccess(preview) {
      if (navigation.isFocused()) navigation.navigate('MemberImportPreview', preview);
    },
  });

  return (
    <FormScreenLayout
      form={form}
      eyebrow="Admin"
      title="Import a member list"
      subtitle="Everyone on it is approved and can sign up. You see a preview before anything changes."
      submitLabel="Preview"
    >
      <FileTextField
        name="text"
        label="Member list (CSV)"
        placeholder={'Name,Email,Membership number\nSample Name,name@example.org,007'}
        hint={`Needs Name and Email columns; Membership number is optional. At most ${MAX_MEMBER_IMPORT_ROWS} rows. Only people with a pending application are emailed.`}
      />
    </FormScreenLayout>
  );
}
