import { latitudeSchema, longitudeSchema } from '@atiya/core/schemas/fields';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { DateTimeField } from '@/components/form/DateTimeField';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { parseNumberInput } from '@/utils/parseNumberInput';

import { EventSkySection } from '../EventSkySection';
import { type EventFormValues, shiftEventTimes } from './eventFormValues';

export function EventTimeFields(): ReactElement {
  const { values, setValues } = useFormikContext<EventFormValues>();
  const lat = useDebouncedValue(
    latitudeSchema.safeParse(parseNumberInput(values.lat)).data ?? null,
  );
  const lng = useDebouncedValue(
    longitudeSchema.safeParse(parseNumberInput(values.lng)).data ?? null,
  );

  /** The end follows the start, so that the event keeps its length. */
  function moveEvent(startsAt: string): void {
    void setValues(shiftEventTimes(values, differenceInMilliseconds(startsAt, values.startsAt)));
  }

  return (
    <>
      <DateTimeField name="startsAt" label="Starts" zone="society" onChange={moveEvent} />
      <DateTimeField name="endsAt" label="Ends" zone="society" hint="Times are in IST" />
      <EventSkySection event={{ ...values, lat, lng }} isInteractive={false} />
    </>
  );
}
