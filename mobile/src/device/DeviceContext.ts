import { createContext, use } from 'react';

import type { DeviceAdapters } from './DeviceAdapters';

export const DeviceContext = createContext<DeviceAdapters | null>(null);

export function useDevice(): DeviceAdapters {
  const adapters = use(DeviceContext);
  if (adapters === null) throw new Error('useDevice must be called inside DeviceContext');
  return adapters;
}
