import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GRID_COLUMN_COUNT, gridStyles } from './PhotoTile';

type Props = { rowCount: number };

export function PhotoGridSkeleton({ rowCount }: Props): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={gridStyles.rows}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={gridStyles.row}>
          {Array.from({ length: GRID_COLUMN_COUNT }, (_, columnIndex) => (
            <View key={columnIndex} style={gridStyles.tile} />
          ))}
        </View>
      ))}
    </View>
  );
}
