import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useSpots } from '@/features/spots/useSpots';
import { colors, radii, spacing } from '@/theme/tokens';

import { SiteDialog } from './SiteDialog';
import { useSite } from './useSite';

export function LocationChip(): ReactElement {
  const site = useSite();
  // Requested before the dialog opens, so that the spots are on the phone when there is no signal.
  const { data: spots } = useSpots();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const label = site.source === 'default' ? `${site.name} (default)` : site.name;

  return (
    <>
      <Touchable
        aria-label={`Location: ${label}`}
        onPress={() => setIsDialogOpen(true)}
        style={styles.chip}
      >
        <Icon
          name={site.source === 'device' ? 'navigate-outline' : 'location-outline'}
          size={16}
          color="accent"
        />
        <AppText variant="smallLabel" color="bodyText" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </Touchable>
      {isDialogOpen && (
        <SiteDialog site={site} spots={spots} onDismiss={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardEnd,
  },
  label: { flexShrink: 1 },
});
