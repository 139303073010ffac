import { formatCalendarDate } from '@atiya/core/time/formatting';
import { type CalendarDate, getCalendarDate } from '@atiya/core/time/timeZone';

type DatedItem = { date: CalendarDate };

type ListContext = {
  /** Latest first. */
  items: DatedItem[] | undefined;
  /** How many of the latest published items Home shows. */
  homeItemCount: number;
  now: Date;
};

/** "15 Jan 2027 · Scheduled", "14 Jan 2027 · On Home", or the date alone. */
export function describePublicationDate(
  item: DatedItem,
  { items = [], homeItemCount, now }: ListContext,
): string {
  const today = getCalendarDate(now, 'society');
  const dateText = formatCalendarDate(item.date, 'date');
  if (item.date > today) return `${dateText} · Scheduled`;
  const homeItems = items.filter(({ date }) => date <= today).slice(0, homeItemCount);
  return homeItems.includes(item) ? `${dateText} · On Home` : dateText;
}
