import { findSkyObject } from '@atiya/core/catalog/catalog';
import { formatCalendarDate } from '@atiya/core/time/formatting';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { RedModeButton } from '@/components/layout/RedModeButton';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ChartSelectionRow } from '@/features/chart/ChartSelectionRow';
import { CompassHint } from '@/features/chart/CompassHint';
import { InteractiveChart } from '@/features/chart/InteractiveChart';
import { useCompassFollowing } from '@/features/chart/useCompassFollowing';
import { useSite } from '@/features/location/useSite';
import { createSkyMoment } from '@/features/sky/skyMoment';
import { TimeControl } from '@/features/sky/TimeControl';
import { resolveTimeParams, type TimeParams } from '@/features/sky/timeParams';
import { useNight } from '@/features/sky/useSelectedNight';
import { spacing } from '@/theme/tokens';

// A new element on each slider step would update the native header each time.
const HEADER_ACTION = <RedModeButton />;

type Props = StaticScreenProps<({ objectId?: string } & TimeParams) | undefined>;

export function SkyChartScreen({ route: { params } }: Props): ReactElement {
  const navigation = useNavigation();
  const site = useSite();
  const compass = useCompassFollowing();
  // Local state, so that a slider step here does not also render the Sky tab behind this screen.
  const [selection, setSelection] = useState(() => resolveTimeParams(params));
  const [object, setObject] = useState(
    params?.objectId ? findSkyObject(params.objectId) : undefined,
  );
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const moment = createSkyMoment(useNight(site, selection.nightDate), selection.sliderTime);
  const title = `${formatCalendarDate(moment.night.date, 'dayMonth')} · ${site.name}`;

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <ScreenFrame
      headerAction={HEADER_ACTION}
      footer={
        <View style={styles.footer}>
          <ChartSelectionRow object={object} moment={moment} />
          <Divider />
          <TimeControl
            moment={moment}
            onChange={(changes) => setSelection({ ...selection, ...changes })}
          />
        </View>
      }
    >
      <View
        testID="chart-area"
        onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
        style={styles.chartArea}
      >
        {layout && (
          <InteractiveChart
            width={layout.width}
            height={layout.height}
            night={moment.night}
            time={moment.time}
            compass={compass}
            selectedObject={object}
            onSelect={setObject}
          />
        )}
      </View>
      {compass.heading && <CompassHint heading={compass.heading} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  chartArea: { flex: 1 },
  footer: { marginTop: -spacing.medium },
});
