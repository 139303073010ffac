import { nameChangeSchema } from '@atiya/core/schemas/member';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { useForm } from '@/components/form/useForm';
import { NameField } from '@/features/account/AccountFields';
import { changeName } from '@/features/account/accountRequests';
import { useMember } from '@/state/sessionStore';
import { showToast } from '@/state/toastStore';

export function ChangeNameScreen(): ReactElement {
  const navigation = useNavigation();
  const form = useForm({
    initialValues: { name: useMember()?.name ?? '' },
    schema: nameChangeSchema,
    onSubmit: ({ name }) => changeName(name),
    onSuccess() {
      showToast('Your name was changed');
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <FormScreenLayout
      form={form}
      eyebrow="Your account"
      title="Change name"
      submitLabel="Save name"
    >
      <NameField submitsForm hint="Shown beside your posts and photos. Any script is welcome." />
    </FormScreenLayout>
  );
}
