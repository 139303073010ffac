import { getEventGroup } from '@atiya/core/rules/eventGroup';
import { haveCoordinatesMoved } from '@atiya/core/rules/eventMove';
import type { AdminEvent } from '@atiya/core/schemas/event';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useNow } from '@/hooks/useNow';
import { formatCount } from '@/utils/formatCount';

import {
  type EventFormValues,
  getEditedValues,
  toEventFormValues,
  toEventInput,
} from './eventFormValues';

type Props = { savedEvent: AdminEvent };

/** Says what saving the form would do to `savedEvent`: conflict with it, or email its attendees. */
export function EventSaveNotice({ savedEvent }: Props): ReactElement | null {
  const { values, initialValues, isSubmitting, resetForm, setValues } =
    useFormikContext<EventFormValues>();
  const now = useNow();

  function mergeEdits(): void {
    const savedValues = toEventFormValues(savedEvent);
    resetForm({ values: savedValues });
    void setValues({ ...savedValues, ...getEditedValues(values, initialValues) });
  }

  // The form's own save raises the version just before the screen closes.
  if (isSubmitting) return null;
  if (savedEvent.version !== values.version) {
    return (
      <Notice
        tone="accent"
        message="There is a newer version. Merging keeps the fields that you edited."
        action={{ label: 'Merge', onPress: mergeEdits }}
      />
    );
  }

  const recipientCount = savedEvent.registeredCount + savedEvent.waitingCount;
  const isMoved =
    haveCoordinatesMoved(savedEvent, toEventInput(values)) ||
    (['startsAt', 'endsAt', 'venue'] as const).some(
      (field) => values[field].trim() !== savedEvent[field],
    );
  if (!isMoved || recipientCount === 0 || getEventGroup(values, now) === 'past') return null;
  return (
    <Notice
      icon="mail-outline"
      message={`Saving emails the change to ${formatCount(recipientCount, 'member')}.`}
    />
  );
}
