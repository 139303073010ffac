import { type ReactNode, useDeferredValue } from 'react';

type Props = { children: ReactNode };

/** Mounts and updates `children` in an interruptible render, after the rest of the screen. */
export function DeferredContent({ children }: Props): ReactNode {
  return useDeferredValue<ReactNode>(children, null);
}
