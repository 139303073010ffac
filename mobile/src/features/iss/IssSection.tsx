import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useNow } from '@/hooks/useNow';
import { spacing } from '@/theme/tokens';

import { useSite } from '../location/useSite';
import { LivePosition } from './LivePosition';
import { OrbitAgeNotice } from './OrbitAgeNotice';
import { formatOrbitExpiry } from './orbitText';
import { PassListRow } from './PassListRow';
import { useVisiblePasses } from './useVisiblePasses';

export const IssSection = memo(function IssSection(): ReactElement {
  const navigation = useNavigation();
  const site = useSite();
  const now = useNow();
  const { elements, passes } = useVisiblePasses(site, now);

  return (
    <>
      <SectionHeader
        title="Space Station"
        action={{ label: 'All passes', onPress: () => navigation.navigate('IssPasses') }}
      />
      <Card>
        <LivePosition />
        <OrbitAgeNotice elements={elements} now={now} />
        {elements && (
          <View style={styles.nextPass}>
            <Divider />
            {passes?.[0] ? (
              <PassListRow pass={passes[0]} site={site} now={now} />
            ) : (
              <ListRow
                title={passes ? 'No visible passes' : 'Looking for passes…'}
                subtitle={`From here, up to ${formatOrbitExpiry(elements, site.zone)}`}
              />
            )}
          </View>
        )}
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  nextPass: { marginBottom: -spacing.medium },
});
