import type { OrderedAttendee } from '@atiya/core/rules/attendees';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { formatContactLine } from '@/features/members/formatContactLine';
import { colors } from '@/theme/tokens';

import { useCheckIn } from './attendeeQueries';

type Props = { attendee: OrderedAttendee };

export function AttendeeRow({ attendee }: Props): ReactElement {
  const { name, waitingPosition } = attendee;
  const checkIn = useCheckIn(attendee.id);
  const isCheckedIn = attendee.checkedInAt !== null;
  const subtitle = formatContactLine(attendee);

  if (attendee.status === 'waiting') {
    return (
      <ListRow
        title={name}
        subtitle={`${subtitle}\nWaiting list, position ${waitingPosition}`}
        trailing={<Icon name="hourglass-outline" size={28} color="accent" />}
      />
    );
  }

  const checkMark = isCheckedIn ? (
    <Icon name="checkmark-circle" size={28} color="success" />
  ) : (
    <Icon name="ellipse-outline" size={28} />
  );

  return (
    <Touchable
      role="checkbox"
      aria-label={`${name}, ${subtitle}`}
      aria-checked={isCheckedIn}
      disabled={checkIn.isPending}
      onPress={() => checkIn.run(!isCheckedIn)}
    >
      <ListRow
        title={name}
        subtitle={subtitle}
        trailing={checkIn.isPending ? <ActivityIndicator color={colors.accent} /> : checkMark}
      />
    </Touchable>
  );
}
