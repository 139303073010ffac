import { isAdmin, isVerifiedMember } from '@atiya/core/rules/access';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { AccessNotice } from '@/features/account/AccessNotice';
import { AccountSettings } from '@/features/account/AccountSettings';
import { JoinSection } from '@/features/account/JoinSection';
import { MembershipCard } from '@/features/account/MembershipCard';
import { ProfileSettings } from '@/features/account/ProfileSettings';
import { SignInCard } from '@/features/account/SignInCard';
import { MyEventsSection } from '@/features/events/MyEventsSection';
import { refetchServerQueries } from '@/services/queryClient';
import { useMember } from '@/state/sessionStore';

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const member = useMember();

  if (member === null) {
    return (
      <ScreenLayout
        eyebrow="Membership"
        title="Profile"
        subtitle="Sign in to register for events, share photos and keep a journal."
      >
        <SignInCard />
        <JoinSection />
        <ProfileSettings />
      </ScreenLayout>
    );
  }
  // The key resets the scroll position at sign-in and sign-out.
  return (
    <ScreenLayout
      key={member.id}
      eyebrow="Membership"
      title="Profile"
      onRefresh={refetchServerQueries}
    >
      <MembershipCard member={member} />
      <AccessNotice />
      {isAdmin(member) && (
        <RowGroup>
          <ListRow
            icon="construct-outline"
            title="Admin"
            subtitle="Queue, members and editors"
            onPress={() => navigation.navigate('Admin')}
          />
        </RowGroup>
      )}
      {isVerifiedMember(member) && <MyEventsSection />}
      <ProfileSettings />
      <AccountSettings member={member} />
    </ScreenLayout>
  );
}
