import { advanceTime, setAppState } from './renderApp';

/** Leaves the app until its data is stale, then returns to it. */
export async function refetchOnForeground() {
  await setAppState('background');
  await advanceTime(60_000);
  await setAppState('active');
  await advanceTime(10);
  await advanceTime(10);
}
