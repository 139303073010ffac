import { isAdmin } from '@atiya/core/rules/access';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { useMember } from '@/state/sessionStore';

const ADMIN_SECTIONS = [
  {
    title: 'People',
    links: [
      {
        screen: 'AdminQueue',
        icon: 'file-tray-outline',
        title: 'Admin Queue',
        subtitle: 'Applications, photos and reports',
      },
      { screen: 'AdminMembers', icon: 'people-outline', title: 'Members' },
      { screen: 'MemberImport', icon: 'download-outline', title: 'Import a member list' },
    ],
  },
  {
    title: 'Programme',
    links: [
      { screen: 'AdminEvents', icon: 'calendar-outline', title: 'Events' },
      { screen: 'AdminChallenges', icon: 'trophy-outline', title: 'Challenges' },
      { screen: 'AdminDigests', icon: 'newspaper-outline', title: 'Digest' },
      { screen: 'AdminFeaturedImages', icon: 'images-outline', title: 'Featured images' },
      { screen: 'AdminContent', icon: 'library-outline', title: 'Articles' },
    ],
  },
  {
    title: 'Sky',
    links: [
      { screen: 'ForecastEditor', icon: 'cloudy-night-outline', title: 'Forecast' },
      { screen: 'OrbitEditor', icon: 'planet-outline', title: 'Space Station orbit' },
      { screen: 'AdminSkyEvents', icon: 'sparkles-outline', title: 'Sky events' },
      { screen: 'AdminSpots', icon: 'map-outline', title: 'Dark-sky spots' },
    ],
  },
] as const;

export function AdminScreen(): ReactElement {
  const navigation = useNavigation();
  const member = useMember();

  // The role can be removed while this screen is open.
  if (!isAdmin(member)) {
    return (
      <ScreenLayout eyebrow="Run the society" title="Admin">
        <EmptyState
          icon="lock-closed-outline"
          title="For admins only"
          message="You are no longer signed in as an admin."
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout eyebrow="Run the society" title="Admin">
      {ADMIN_SECTIONS.map(({ title, links }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <RowGroup>
            {links.map(({ screen, ...rowProps }) => (
              <ListRow key={screen} {...rowProps} onPress={() => navigation.navigate(screen)} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </ScreenLayout>
  );
}
