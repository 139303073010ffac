import { nameChangeSchema } from '@atiya/core/schemas/member';
import type { ReactElement } from 'react';

import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { useForm } from '@/components/form/useForm';
import { NameField } from '@/features/account/AccountFields';
import { changeName } from '@/features/account/accountRequests';
import { useMember } from '@/state/sessionStore';
import { useCloseScreen } from '@/hooks/useCloseScreen';

export function ChangeNameScreen(): ReactElement {
  const closeScreen = useCloseScreen();
  const form = useForm({
    initialValues: { name: useMember()?.name ?? '' },
    schema: nameChangeSchema,
    onSubmit: ({ name }) => changeName(name),
    onSuccess: () => closeScreen('Your name was changed'),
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
