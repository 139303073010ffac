import { AdminEventsScreen } from '@/screens/admin/AdminEventsScreen';
import { EventDetailScreen } from '@/screens/events/EventDetailScreen';

export const eventScreens = {
  EventDetail: EventDetailScreen,
  AdminEvents: AdminEventsScreen,
};
