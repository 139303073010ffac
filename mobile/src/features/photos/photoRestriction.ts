import type { Photo } from '@atiya/core/schemas/photo';

import type { Tone } from '@/theme/tones';

type PhotoRestriction = { label: string; tone: Tone; explanation: string };

const RESTRICTIONS = {
  pending: {
    label: 'Pending',
    tone: 'accent',
    explanation: 'Waiting for approval. Only you and the admins can see it.',
  },
  rejected: {
    label: 'Rejected',
    tone: 'error',
    explanation: 'Not approved. Edit its details to send it for review again.',
  },
  hidden: {
    label: 'Hidden',
    tone: 'error',
    explanation: 'Reported by members, and hidden until an admin reviews it.',
  },
} as const;

/** Returns why a photo is not public, worded for its owner, or null if it is public. */
export function getPhotoRestriction({ status, hidden }: Photo): PhotoRestriction | null {
  if (hidden) return RESTRICTIONS.hidden;
  return status === 'approved' ? null : RESTRICTIONS[status];
}
