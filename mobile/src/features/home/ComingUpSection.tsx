import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { ChallengeRow } from '@/features/challenges/ChallengeRow';
import { useCurrentChallenge } from '@/features/challenges/useCurrentChallenge';
import { EventSummaryRow } from '@/features/events/EventSummaryRow';
import { useNextEvent } from '@/features/events/useNextEvent';

const ROW_TILE_SIZE = 52;

/** Without an event or a challenge, its row is a shortcut to a screen that works offline. */
export function ComingUpSection(): ReactElement {
  const navigation = useNavigation();
  const event = useNextEvent();
  const challenge = useCurrentChallenge();

  return (
    <>
      <SectionHeader
        title="Coming up"
        action={{
          label: 'All events',
          onPress: () => navigation.navigate('Tabs', { screen: 'Events' }),
        }}
      />
      <RowGroup>
        {event ? (
          <EventSummaryRow event={event} />
        ) : (
          <ListRow
            leading={<IconTile icon="calendar-number-outline" size={ROW_TILE_SIZE} />}
            title="This month’s sky"
            subtitle="Conjunctions, meteors and eclipses"
            onPress={() => navigation.navigate('SkyCalendar')}
          />
        )}
        {challenge ? (
          <ChallengeRow challenge={challenge} />
        ) : (
          <ListRow
            leading={<IconTile icon="people-outline" size={ROW_TILE_SIZE} />}
            title="Learn and take part"
            subtitle="Guides, dark-sky spots and challenges"
            onPress={() => navigation.navigate('Tabs', { screen: 'Community' })}
          />
        )}
      </RowGroup>
    </>
  );
}
