import type { Thread } from '@atiya/core/schemas/thread';
import { formatInstant } from '@atiya/core/time/formatting';
import { addCalendarDays, getCalendarDate } from '@atiya/core/time/timeZone';

import { formatCount } from '@/utils/formatCount';

export function getThreadTitle({ memberId, title }: Pick<Thread, 'memberId' | 'title'>): string {
  return memberId === null ? 'Deleted post' : title;
}

export function formatReplyCount(replyCount: number): string {
  return replyCount === 0 ? 'No replies yet' : formatCount(replyCount, 'reply', 'replies');
}

/** Returns "Today 20:15", "Yesterday 20:15" or "3 Jan 2027", in the device's zone. */
export function formatPostTime(time: string, now: Date): string {
  const date = getCalendarDate(time, 'device');
  const today = getCalendarDate(now, 'device');
  const clockTime = formatInstant(time, 'time', 'device');
  if (date === today) return `Today ${clockTime}`;
  if (date === addCalendarDays(today, -1)) return `Yesterday ${clockTime}`;
  return formatInstant(time, 'date', 'device');
}
