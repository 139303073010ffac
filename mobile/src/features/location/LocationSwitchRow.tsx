import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/SwitchRow';
import { useSettingsStore } from '@/state/settingsStore';

import { disableLocation } from './locationFix';
import { useEnableLocation } from './useEnableLocation';

export function LocationSwitchRow(): ReactElement {
  const isEnabled = useSettingsStore((settings) => settings.useLocation);
  const enableLocation = useEnableLocation();

  return (
    <SwitchRow
      icon="location-outline"
      title="Use my location"
      subtitle="For your own sky. Never linked to your account"
      value={isEnabled}
      onChange={(value) => (value ? void enableLocation() : disableLocation())}
    />
  );
}
