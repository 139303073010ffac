import { createSpan, getDurationMs } from '@atiya/core/astronomy/timeSpan';
import type { SkyObject } from '@atiya/core/catalog/skyObject';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ObjectPicture } from '@/features/objects/ObjectPicture';
import { useOpenSky } from '@/features/sky/useOpenSky';
import type { NamedSite } from '@/state/skySelectionStore';
import { spacing } from '@/theme/tokens';

import { computeEventSky, MAX_EVENT_OBJECT_COUNT } from './eventSky';

const MAX_LABEL_LENGTH = 8;

type Props = { site: NamedSite; startsAt: string; endsAt: string; isInteractive?: boolean };

function getShortName(object: SkyObject): string {
  return object.kind === 'deep_sky' && object.name.length > MAX_LABEL_LENGTH
    ? object.designations[0]
    : object.name;
}

export function EventSkyCard({
  site,
  startsAt,
  endsAt,
  isInteractive = true,
}: Props): ReactElement {
  const openSky = useOpenSky();
  const { latitudeDegrees, longitudeDegrees } = site.coordinates;
  const sky = useMemo(() => {
    const span = createSpan(Date.parse(startsAt), Date.parse(endsAt));
    return getDurationMs(span) > 0
      ? computeEventSky({ latitudeDegrees, longitudeDegrees }, span)
      : null;
  }, [latitudeDegrees, longitudeDegrees, startsAt, endsAt]);
  const openNight =
    isInteractive && sky ? (): void => openSky({ site, nightDate: sky.night.date }) : undefined;

  return (
    <Card isEmphasized onPress={openNight}>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="eyebrow">The sky that night</AppText>
          <AppText variant="cardTitle">
            {sky?.headline ?? 'Choose an end time after the start to see it'}
          </AppText>
          {sky && sky.notes.length > 0 && (
            <AppText variant="secondary">{sky.notes.join(' ')}</AppText>
          )}
        </View>
        {openNight && <Icon name="chevron-forward" size={18} />}
      </View>
      {sky && sky.objects.length > 0 && (
        <View style={styles.objects}>
          {sky.objects.map((object) => (
            <View key={object.id} style={styles.object}>
              <ObjectPicture night={sky.night} object={object} time={sky.time} size={48} />
              <AppText variant="caption">{getShortName(object)}</AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  text: { flex: 1, gap: spacing.tiny },
  objects: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.small,
    marginHorizontal: -spacing.small,
  },
  object: {
    paddingHorizontal: 2,
    minWidth: `${100 / MAX_EVENT_OBJECT_COUNT}%`,
    alignItems: 'center',
    gap: 2,
  },
});
