import { isVerifiedMember } from '@atiya/core/rules/access';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { useMember } from '@/state/sessionStore';

export function MemberSection(): ReactElement {
  const navigation = useNavigation();
  const lockIcon = isVerifiedMember(useMember()) ? undefined : (
    <View role="img" aria-label="Locked">
      <Icon name="lock-closed-outline" size={18} />
    </View>
  );

  return (
    <>
      <SectionHeader title="For members" />
      <RowGroup>
        <ListRow
          icon="chatbubbles-outline"
          title="Discussions"
          subtitle="Ask, answer and plan a night out"
          trailing={lockIcon}
          onPress={() => navigation.navigate('Discussions')}
        />
        <ListRow
          icon="book-outline"
          title="Journal"
          subtitle="Your own observing log"
          trailing={lockIcon}
          onPress={() => navigation.navigate('Journal')}
        />
      </RowGroup>
    </>
  );
}
