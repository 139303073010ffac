import { type ApplicationInput, applicationInputSchema } from '@atiya/core/schemas/application';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { FormScreenLayout } from '@/components/form/FormScreenLayout';
import { useForm } from '@/components/form/useForm';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { EmailField, NameField } from '@/features/account/AccountFields';
import { useCloseAuthScreens } from '@/features/account/useCloseAuthScreens';
import { useSociety } from '@/features/account/useSociety';
import { publicClient } from '@/services/apiClients';

type Props = StaticScreenProps<ApplicationInput | undefined>;

export function ApplyScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const closeAuthScreens = useCloseAuthScreens();
  const societyName = useSociety()?.name ?? 'the society';
  const [submittedEmail, setSubmittedEmail] = useState<string | null>(null);
  const form = useForm({
    initialValues: route.params ?? { name: '', email: '' },
    schema: applicationInputSchema,
    async onSubmit(application) {
      await publicClient.post('/applications', application);
      return application.email;
    },
    onSuccess: setSubmittedEmail,
  });

  if (submittedEmail !== null) {
    return (
      <ScreenLayout
        eyebrow="Membership"
        title="Application sent"
        subtitle="Thank you. Here is what happens next."
        footer={<Button label="Done" onPress={closeAuthScreens} />}
      >
        <RowGroup>
          <ListRow
            icon="mail-outline"
            title="The society decides"
            subtitle={`Its answer goes to ${submittedEmail}`}
          />
          <ListRow
            icon="person-add-outline"
            title="You sign up"
            subtitle="If this address was approved before, no new email comes and you can sign up now"
            onPress={() => navigation.navigate('SignUp')}
          />
        </RowGroup>
      </ScreenLayout>
    );
  }
  return (
    <FormScreenLayout
      form={form}
      eyebrow="Membership"
      title="Apply to join"
      subtitle={`Members of ${societyName} register for events, share photos, join discussions and keep a journal.`}
      submitLabel="Send application"
    >
      <NameField nextField="email" />
      <EmailField submitsForm />
      <Notice
        icon="shield-checkmark-outline"
        message="Only the society’s admins see your application."
        action={{ label: 'Privacy', onPress: () => navigation.navigate('PrivacyNotice') }}
      />
    </FormScreenLayout>
  );
}
