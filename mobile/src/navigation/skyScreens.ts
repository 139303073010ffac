import { NightPickerScreen } from '@/screens/sky/NightPickerScreen';
import { SkyChartScreen } from '@/screens/sky/SkyChartScreen';

export const skyScreens = {
  // The iOS back swipe would compete with panning the chart and dragging the slider.
  SkyChart: { screen: SkyChartScreen, options: { gestureEnabled: false } },
  NightPicker: NightPickerScreen,
};
