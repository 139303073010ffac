import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { useMember } from '@/state/sessionStore';

import { EventReminderSwitchRow } from '../events/EventReminderSwitchRow';
import { LocationSwitchRow } from '../location/LocationSwitchRow';

export function ProfileSettings(): ReactElement {
  const navigation = useNavigation();
  const member = useMember();

  return (
    <>
      <SectionHeader title="Settings" />
      <RowGroup>
        <LocationSwitchRow />
        {member && <EventReminderSwitchRow />}
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy and your data"
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
        <ListRow
          icon="information-circle-outline"
          title="About and credits"
          onPress={() => navigation.navigate('Credits')}
        />
      </RowGroup>
    </>
  );
}
