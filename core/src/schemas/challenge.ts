import { isAfter } from 'date-fns/isAfter';
import * as z from 'zod';

import { fromWallClock } from '../time/timeZone';
import { createRequiredTextSchema, createTextSchema, idSchema, instantSchema } from './fields';
import { journalEntrySchema } from './journalEntry';
import { photoSchema } from './photo';
import { imageCreditSchema, imageIdSchema } from './publishedImage';

export const challengeInputSchema = z
  .object({
    month: z.string('Choose a month').regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/),
    goal: createRequiredTextSchema(120, 'Enter a goal'),
    description: createTextSchema(2000).default(''),
    deadline: instantSchema,
    imageId: imageIdSchema.nullable().default(null),
    imageCredit: imageCreditSchema.default(''),
  })
  .refine(
    ({ month, deadline }) => isAfter(deadline, fromWallClock(`${month}-01`, '00:00', 'society')),
    { path: ['deadline'], error: 'Choose a deadline after the month begins' },
  );

export type ChallengeInput = z.infer<typeof challengeInputSchema>;

export const challengeSchema = z.object({
  id: z.string(),
  month: z.string(),
  goal: z.string(),
  description: z.string(),
  deadline: z.string(),
  imageId: z.string().nullable(),
  imageCredit: z.string(),
  participantCount: z.number(),
  entryCount: z.number(),
});

export type Challenge = z.infer<typeof challengeSchema>;

export const submissionSchema = z
  .object({ photoId: idSchema.optional(), journalEntryId: idSchema.optional() })
  .refine(
    ({ photoId, journalEntryId }) => (photoId === undefined) !== (journalEntryId === undefined),
    {
      path: ['photoId'],
      error: 'Choose one photo or one journal entry',
    },
  );

export type Submission = z.infer<typeof submissionSchema>;

/** `photo` and `journalEntry` are both null for a member who has joined and not yet submitted. */
export const challengeEntrySchema = z.object({
  id: z.string(),
  memberName: z.string(),
  photo: photoSchema.nullable(),
  journalEntry: journalEntrySchema.omit({ locationName: true }).nullable(),
});

export type ChallengeEntry = z.infer<typeof challengeEntrySchema>;

/** `entry` is null until the member joins. */
export const participationSchema = z.object({ entry: challengeEntrySchema.nullable() });

export type Participation = z.infer<typeof participationSchema>;
