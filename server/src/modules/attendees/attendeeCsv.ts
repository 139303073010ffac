import { orderAttendees } from '@atiya/core/rules/attendees';
import type { SocietyEvent } from '@atiya/core/schemas/event';
import type { Attendee, AttendeeExport } from '@atiya/core/schemas/registration';
import { formatInstant } from '@atiya/core/time/formatting';
import { getCalendarDate } from '@atiya/core/time/timeZone';
import { stringify } from 'csv-stringify/sync';

const HEADER = [
  'Name',
  'Membership number',
  'Email',
  'Status',
  'Waiting position',
  'Signed up (IST)',
  'Checked in (IST)',
];

export function createAttendeeExport(event: SocietyEvent, attendees: Attendee[]): AttendeeExport {
  const rows = orderAttendees(attendees).map((attendee) => [
    attendee.name,
    // Without the prefix, a spreadsheet reads 007 as 7 and 12-3 as a date, even in quotation marks.
    attendee.membershipNo && `No. ${attendee.membershipNo}`,
    attendee.email,
    attendee.status === 'registered' ? 'Registered' : 'Waiting',
    attendee.waitingPosition,
    formatInstant(attendee.createdAt, 'dateTime', 'society'),
    attendee.checkedInAt && formatInstant(attendee.checkedInAt, 'dateTime', 'society'),
  ]);
  return {
    fileName: `attendees-${getCalendarDate(event.startsAt, 'society')}.csv`,
    text: stringify([HEADER, ...rows], {
      // Excel reads a file without a byte order mark in the system's legacy code page.
      bom: true,
      escape_formulas: true,
      quoted_string: true,
      record_delimiter: 'windows',
    }),
  };
}
