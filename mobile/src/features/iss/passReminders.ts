import { getCompassDirection } from '@atiya/core/astronomy/compass';
import type { IssPass } from '@atiya/core/astronomy/iss/passes';
import { formatInstant } from '@atiya/core/time/formatting';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute } from 'date-fns/constants';

import type { Reminder, ReminderAdapter } from '@/device/DeviceAdapters';

import type { Site } from '../location/useSite';
import { summarizePass } from './passText';

export const REMINDER_LEAD_MINUTES = 10;

/** A new element set shifts a pass by seconds or minutes; two passes are an orbit apart. */
const MAX_PASS_SHIFT_MS = 30 * millisecondsInMinute;

function getIdPrefix(site: Site): string {
  return `iss:${site.name}:`;
}

/** The id keeps the start time that the pass had when the reminder was set. */
export function createPassReminder(pass: IssPass, site: Site): Reminder {
  const startTime = formatInstant(pass.startsAt, 'time', site.zone);
  const direction = getCompassDirection(pass.startAzimuthDegrees).long;
  return {
    id: `${getIdPrefix(site)}${pass.startsAt.getTime()}`,
    title: `Space Station at ${startTime}: look ${direction}`,
    body: `${site.name} · ${summarizePass(pass)}`,
    time: addMinutes(pass.startsAt, -REMINDER_LEAD_MINUTES),
  };
}

export function isReminderForPass(reminderId: string, pass: IssPass, site: Site): boolean {
  const prefix = getIdPrefix(site);
  const shiftMs = pass.startsAt.getTime() - Number(reminderId.slice(prefix.length));
  return reminderId.startsWith(prefix) && Math.abs(shiftMs) <= MAX_PASS_SHIFT_MS;
}

/** Moves each reminder for `site` to its pass's current time, or cancels it if the pass is gone. */
export async function syncPassReminders(
  reminders: ReminderAdapter,
  passes: IssPass[],
  site: Site,
): Promise<void> {
  const reminderIds = await reminders.listReminderIds();
  for (const id of reminderIds.filter((candidate) => candidate.startsWith(getIdPrefix(site)))) {
    const pass = passes.find((candidate) => isReminderForPass(id, candidate, site));
    const reminder = pass && createPassReminder(pass, site);
    if (!reminder) await reminders.cancelReminder(id);
    else if (reminder.time > new Date()) await reminders.scheduleReminder({ ...reminder, id });
  }
}
