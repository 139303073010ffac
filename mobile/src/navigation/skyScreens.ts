import { NightPickerScreen } from '@/screens/sky/NightPickerScreen';
import { SkyChartScreen } from '@/screens/sky/SkyChartScreen';

export const skyScreens = {
  SkyChart: SkyChartScreen,
  NightPicker: NightPickerScreen,
};
