import { AdminSkyEventsScreen } from '@/screens/admin/AdminSkyEventsScreen';
import { AdminSpotsScreen } from '@/screens/admin/AdminSpotsScreen';
import { SkyEventEditorScreen } from '@/screens/admin/SkyEventEditorScreen';
import { SpotEditorScreen } from '@/screens/admin/SpotEditorScreen';
import { DarkSkyMapScreen } from '@/screens/community/DarkSkyMapScreen';
import { SkyCalendarScreen } from '@/screens/community/SkyCalendarScreen';

export const planningScreens = {
  SkyCalendar: SkyCalendarScreen,
  DarkSkyMap: DarkSkyMapScreen,
  AdminSkyEvents: AdminSkyEventsScreen,
  SkyEventEditor: SkyEventEditorScreen,
  AdminSpots: AdminSpotsScreen,
  SpotEditor: SpotEditorScreen,
};
