import type { Spot } from '@atiya/core/schemas/spot';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FilterChips } from '@/components/FilterChips';
import { CoordinateField } from '@/components/form/CoordinateField';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { spacing } from '@/theme/tokens';

import { useSpots } from '../../spots/useSpots';
import type { EventFormValues } from './eventFormValues';

export function EventVenueFields(): ReactElement {
  const { values, initialValues, setValues } = useFormikContext<EventFormValues>();
  const spots = useSpots().data ?? [];
  const hasPreviousCoordinates =
    values.venue.trim() !== initialValues.venue &&
    values.lat !== '' &&
    values.lat === initialValues.lat &&
    values.lng === initialValues.lng;

  function fillFromSpot(spot: Spot | undefined): void {
    if (spot === undefined) return;
    void setValues({ ...values, venue: spot.name, lat: String(spot.lat), lng: String(spot.lng) });
  }

  return (
    <>
      <TextField name="venue" label="Venue" autoCapitalize="words" nextField="lat" />
      {spots.length > 0 && (
        <>
          <AppText variant="caption">Or use a dark-sky spot</AppText>
          <FilterChips
            options={spots.map((spot) => ({ value: spot, label: spot.name }))}
            value={spots.find(
              (spot) => String(spot.lat) === values.lat && String(spot.lng) === values.lng,
            )}
            onChange={fillFromSpot}
          />
        </>
      )}
      <View style={styles.row}>
        <View style={styles.column}>
          <CoordinateField name="lat" label="Latitude" placeholder="Optional" nextField="lng" />
        </View>
        <View style={styles.column}>
          <CoordinateField name="lng" label="Longitude" placeholder="Optional" />
        </View>
      </View>
      {hasPreviousCoordinates && (
        <Notice
          tone="accent"
          icon="location-outline"
          message={`With these coordinates, Directions still leads to ${initialValues.venue}.`}
          action={{
            label: 'Clear',
            onPress: () => void setValues({ ...values, lat: '', lng: '' }),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.medium },
  column: { flex: 1 },
});
