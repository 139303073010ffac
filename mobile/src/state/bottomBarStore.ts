import { create } from 'zustand';

type BottomBarLayout = {
  height: number;
  /** The distance from the bottom of the window while the keyboard is closed. */
  bottomOffset: number;
};

/** The layout of the focused screen's footer and offline banner, which a toast must not cover. */
export const useBottomBarStore = create<BottomBarLayout>(() => ({ height: 0, bottomOffset: 0 }));
