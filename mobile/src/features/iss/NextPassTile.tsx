import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useNow } from '@/hooks/useNow';

import { HomeTile } from '../home/HomeTile';
import { useCurrentSite } from '../location/useSite';
import { formatOrbitExpiry } from './orbitText';
import { formatPassPath, formatPassStart } from './passText';
import { useIssStatus } from './useIssStatus';
import { useVisiblePasses } from './useVisiblePasses';

export function NextPassTile(): ReactElement {
  const navigation = useNavigation();
  const site = useCurrentSite();
  const now = useNow();
  const { isLoading } = useIssStatus();
  const { elements, passes } = useVisiblePasses(site, now);

  function describeNextPass(): { title: string; detail: string } {
    if (!elements && !isLoading) return { title: 'Not known yet', detail: 'No recent orbit' };
    if (!elements || !passes) return { title: 'One moment', detail: 'Finding passes…' };
    const [pass] = passes;
    if (!pass) {
      const lastDate = formatOrbitExpiry(elements, site.zone);
      return { title: 'None visible', detail: `Up to ${lastDate}` };
    }
    const title = formatPassStart(pass, { now, zone: site.zone }, 'weekdayTime');
    return { title, detail: formatPassPath(pass) };
  }

  return (
    <HomeTile
      eyebrow="Next ISS pass"
      {...describeNextPass()}
      onPress={() => navigation.navigate('IssPasses', { usesCurrentSite: true })}
    />
  );
}
