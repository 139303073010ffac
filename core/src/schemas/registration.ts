import * as z from 'zod';

const activeStatusSchema = z.enum(['registered', 'waiting']);

export type ActiveRegistrationStatus = z.infer<typeof activeStatusSchema>;

export const registrationResultSchema = z.object({ status: activeStatusSchema });

export type RegistrationResult = z.infer<typeof registrationResultSchema>;

export const ownRegistrationSchema = z.object({
  eventId: z.string(),
  status: activeStatusSchema,
  /** 1 is next in line. Null for a registered member. */
  waitingPosition: z.number().nullable(),
});

export type OwnRegistration = z.infer<typeof ownRegistrationSchema>;

export const attendeeSchema = z.object({
  /** The id of the registration. */
  id: z.string(),
  name: z.string(),
  email: z.string(),
  membershipNo: z.string().nullable(),
  status: activeStatusSchema,
  /** Ascends in the order in which members signed up. */
  sequenceNumber: z.number(),
  createdAt: z.string(),
  checkedInAt: z.string().nullable(),
});

export type Attendee = z.infer<typeof attendeeSchema>;

export const checkInSchema = z.object({ isCheckedIn: z.boolean() });

export const checkInResultSchema = attendeeSchema.pick({ checkedInAt: true });

export type CheckInResult = z.infer<typeof checkInResultSchema>;

/** The CSV travels inside JSON, because HTTP clients strip the byte order mark of a text body. */
export const attendeeExportSchema = z.object({ fileName: z.string(), text: z.string() });

export type AttendeeExport = z.infer<typeof attendeeExportSchema>;
