import type { ReactElement } from 'react';

import type { MapProps } from '@/device/DeviceAdapters';
import { useDevice } from '@/device/DeviceContext';
import { useIsOnline } from '@/hooks/useIsOnline';

import { OutlineMap } from './OutlineMap';

/** The native map where it can be mounted and can load tiles, and the outline map otherwise. */
export function AdaptiveMap(props: MapProps): ReactElement {
  const { NativeMap } = useDevice();
  const isOnline = useIsOnline();

  return NativeMap && isOnline ? <NativeMap {...props} /> : <OutlineMap {...props} />;
}
