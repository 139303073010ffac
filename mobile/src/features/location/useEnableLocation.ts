import { useDevice } from '@/device/DeviceContext';
import { showPermissionToast } from '@/services/errorToasts';
import { useSettingsStore } from '@/state/settingsStore';
import { useSkySelectionStore } from '@/state/skySelectionStore';
import { showToast } from '@/state/toastStore';

import { updateLocationFix } from './locationFix';

/** Returns a function that prompts for permission and moves the sky to the device's location. */
export function useEnableLocation(): () => Promise<void> {
  const { location } = useDevice();

  return async () => {
    if (!(await location.requestPermission())) {
      showPermissionToast('Location access is off for Atiya');
      return;
    }
    useSettingsStore.setState({ useLocation: true });
    useSkySelectionStore.setState({ site: null });
    await updateLocationFix(location);

    const settings = useSettingsStore.getState();
    if (settings.useLocation && settings.lastCoordinates === null) {
      showToast('Your location was not found. Check that location is turned on.');
    }
  };
}
