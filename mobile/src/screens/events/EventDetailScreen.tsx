import { isAdmin } from '@atiya/core/rules/access';
import { isEventActive } from '@atiya/core/rules/eventGroup';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryContent } from '@/components/QueryContent';
import { useDevice } from '@/device/DeviceContext';
import { EventArt } from '@/features/events/art/EventArt';
import { EventChangeNotice } from '@/features/events/EventChangeNotice';
import { EventFactsCard } from '@/features/events/EventFactsCard';
import { useEventById } from '@/features/events/eventQueries';
import { EventSkySection } from '@/features/events/EventSkySection';
import { EVENT_TYPE_NAMES, formatEventShareText } from '@/features/events/eventText';
import { RegistrationBar } from '@/features/events/RegistrationBar';
import { refreshEvents } from '@/features/events/registrationQueries';
import { useNow } from '@/hooks/useNow';
import { showErrorToast } from '@/services/errorToasts';
import { useMember } from '@/state/sessionStore';

type Props = StaticScreenProps<{ eventId: string }>;

export function EventDetailScreen({ route }: Props): ReactElement {
  const navigation = useNavigation();
  const { share } = useDevice();
  const member = useMember();
  const now = useNow();
  const query = useEventById(route.params.eventId);
  const event = query.data;

  if (event === undefined) {
    return (
      <ScreenLayout eyebrow="Society programme" title="Event">
        <QueryContent query={query}>{() => null}</QueryContent>
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      eyebrow={EVENT_TYPE_NAMES[event.type]}
      title={event.title}
      hero={<EventArt type={event.type} variant="hero" />}
      headerAction={
        <IconButton
          icon="share-outline"
          label="Share"
          onPress={() => share.shareText(formatEventShareText(event)).catch(showErrorToast)}
        />
      }
      footer={<RegistrationBar event={event} now={now} />}
      onRefresh={refreshEvents}
    >
      <EventChangeNotice event={event} now={now} />
      <EventFactsCard event={event} now={now} />
      {event.description !== '' && <AppText selectable>{event.description}</AppText>}
      {event.type === 'stargazing' && isEventActive(event, now) && (
        <EventSkySection event={event} isInteractive />
      )}
      {isAdmin(member) && (
        <Button
          label="Manage this event"
          variant="outlined"
          icon="settings-outline"
          onPress={() => navigation.navigate('AdminEvent', { eventId: event.id })}
        />
      )}
    </ScreenLayout>
  );
}
