import { AdminEventScreen } from '@/screens/admin/AdminEventScreen';
import { AdminEventsScreen } from '@/screens/admin/AdminEventsScreen';
import { EventAttendeesScreen } from '@/screens/admin/EventAttendeesScreen';
import { EventCancellationScreen } from '@/screens/admin/EventCancellationScreen';
import { EventEditorScreen } from '@/screens/admin/EventEditorScreen';
import { EventDetailScreen } from '@/screens/events/EventDetailScreen';

export const eventScreens = {
  EventDetail: EventDetailScreen,
  AdminEvents: AdminEventsScreen,
  AdminEvent: AdminEventScreen,
  EventEditor: EventEditorScreen,
  EventAttendees: EventAttendeesScreen,
  EventCancellation: EventCancellationScreen,
};
