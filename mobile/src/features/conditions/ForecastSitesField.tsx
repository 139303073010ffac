import { useField } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { FieldFrame } from '@/components/form/FieldFrame';

type Props = { sites: { id: string; name: string }[] };

/** Edits the form's `siteIds`, and shows the schema's error for `sites`. */
export function ForecastSitesField({ sites }: Props): ReactElement {
  const [{ value: siteIds }, , { setValue }] = useField<string[]>('siteIds');
  const areAllSelected = sites.every(({ id }) => siteIds.includes(id));

  function toggleSite(siteId: string): void {
    const otherIds = siteIds.filter((id) => id !== siteId);
    void setValue(siteIds.includes(siteId) ? otherIds : [...otherIds, siteId]);
  }

  return (
    <FieldFrame name="sites" label="Sites">
      <View style={styles.chips}>
        {sites.length > 1 && (
          <Chip
            role="checkbox"
            label="All sites"
            isSelected={areAllSelected}
            onPress={() => void setValue(areAllSelected ? [] : sites.map(({ id }) => id))}
          />
        )}
        {sites.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isSelected={siteIds.includes(id)}
            onPress={() => toggleSite(id)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
