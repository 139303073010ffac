import { createContext, type RefCallback, use } from 'react';
import type { View } from 'react-native';

/** The outermost view of each field by field name, so that a form can scroll to an error. */
export type FieldFrameRegistry = Map<string, View | null>;

export const FieldFrameRegistryContext = createContext<FieldFrameRegistry | null>(null);

export function useFieldFrameRef(name: string): RefCallback<View> {
  const fieldFrames = use(FieldFrameRegistryContext);
  return (view) => void fieldFrames?.set(name, view);
}
