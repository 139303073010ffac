import { AdminSkyEventsScreen } from '@/screens/admin/AdminSkyEventsScreen';
import { AdminSpotsScreen } from '@/screens/admin/AdminSpotsScreen';
import { DarkSkyMapScreen } from '@/screens/community/DarkSkyMapScreen';
import { SkyCalendarScreen } from '@/screens/community/SkyCalendarScreen';

export const planningScreens = {
  SkyCalendar: SkyCalendarScreen,
  DarkSkyMap: DarkSkyMapScreen,
  AdminSkyEvents: AdminSkyEventsScreen,
  AdminSpots: AdminSpotsScreen,
};
