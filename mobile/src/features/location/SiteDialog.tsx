import { IMPHAL } from '@atiya/core/geography/coordinates';
import type { Spot } from '@atiya/core/schemas/spot';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppDialog } from '@/components/AppDialog';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { toNamedSite } from '@/features/spots/useSpots';
import { useSettingsStore } from '@/state/settingsStore';
import { type NamedSite, useSkySelectionStore } from '@/state/skySelectionStore';

import { useEnableLocation } from './useEnableLocation';
import type { Site } from './useSite';

const IMPHAL_SITE: NamedSite = { name: 'Imphal', coordinates: IMPHAL };

type OptionProps = {
  icon: IconName;
  title: string;
  subtitle: string;
  isSelected: boolean;
  onPress: () => void;
};

function SiteOption({ isSelected, onPress, ...rowProps }: OptionProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <ListRow {...rowProps} trailing={isSelected && <Icon name="checkmark" color="accent" />} />
    </Touchable>
  );
}

type Props = {
  site: Site;
  /** Undefined until they have been downloaded once. */
  spots: Spot[] | undefined;
  onDismiss: () => void;
};

export function SiteDialog({ site, spots, onDismiss }: Props): ReactElement {
  const isLocationEnabled = useSettingsStore((settings) => settings.useLocation);
  const enableLocation = useEnableLocation();

  function selectSite(namedSite: NamedSite | null): void {
    onDismiss();
    useSkySelectionStore.setState({ site: namedSite });
  }

  function selectDeviceLocation(): void {
    onDismiss();
    void enableLocation();
  }

  return (
    <AppDialog title="See the sky from" onDismiss={onDismiss}>
      <View role="radiogroup">
        <SiteOption
          icon="navigate-outline"
          title="Your location"
          subtitle="Uses your approximate position for sky times and the forecast. Never linked to your account."
          isSelected={site.source === 'device'}
          onPress={selectDeviceLocation}
        />
        <SiteOption
          icon="location-outline"
          title={IMPHAL_SITE.name}
          subtitle="The default"
          isSelected={site.name === IMPHAL_SITE.name}
          onPress={() => selectSite(isLocationEnabled ? IMPHAL_SITE : null)}
        />
        {spots?.map((spot) => (
          <SiteOption
            key={spot.id}
            icon="moon-outline"
            title={spot.name}
            subtitle={`Dark-sky spot · Bortle\u00A0${spot.bortle}`}
            isSelected={site.name === spot.name}
            onPress={() => selectSite(toNamedSite(spot))}
          />
        ))}
      </View>
      {!spots && (
        <AppText variant="secondary">
          Dark-sky spots appear here once the app has been online.
        </AppText>
      )}
      <Button label="Close" variant="plain" onPress={onDismiss} />
    </AppDialog>
  );
}
