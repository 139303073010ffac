import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

type Props = { children: ReactNode };

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
});
