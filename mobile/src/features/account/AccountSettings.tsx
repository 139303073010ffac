import type { Member } from '@atiya/core/schemas/member';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';

import { ExportDataRow } from '../privacy/ExportDataRow';
import { DeleteAccountButton } from './DeleteAccountButton';
import { SignOutRow } from './SignOutRow';

type Props = { member: Member };

export function AccountSettings({ member }: Props): ReactElement {
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title="Account" />
      <RowGroup>
        <ListRow icon="mail-outline" title="Signed in as" subtitle={member.email} />
        <ListRow
          icon="person-outline"
          title="Change name"
          onPress={() => navigation.navigate('ChangeName')}
        />
        <ListRow
          icon="key-outline"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ExportDataRow />
        <SignOutRow memberId={member.id} />
      </RowGroup>
      <DeleteAccountButton member={member} />
    </>
  );
}
