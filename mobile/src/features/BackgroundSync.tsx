import { useUnconfirmedDeletionCleanup } from './account/unconfirmedDeletion';
import { useMemberRefresh } from './account/useMemberRefresh';
import { useConditionsEviction } from './conditions/useConditionsEviction';
import { useEventReminders } from './events/useEventReminders';
import { useDraftSync } from './journal/useDraftSync';
import { useLocationRefresh } from './location/useLocationRefresh';

/** Runs the effects that belong to no screen. A component of its own, so they re-render nothing. */
export function BackgroundSync(): null {
  useMemberRefresh();
  useUnconfirmedDeletionCleanup();
  useLocationRefresh();
  useConditionsEviction();
  useEventReminders();
  useDraftSync();
  return null;
}
