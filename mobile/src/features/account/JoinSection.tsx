import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';

export function JoinSection(): ReactElement {
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title="New here?" />
      <RowGroup>
        <ListRow
          icon="paper-plane-outline"
          title="Apply for membership"
          subtitle="The society replies by email"
          onPress={() => navigation.navigate('Apply')}
        />
        <ListRow
          icon="person-add-outline"
          title="Sign up"
          subtitle="Once your application is approved"
          onPress={() => navigation.navigate('SignUp')}
        />
      </RowGroup>
    </>
  );
}
