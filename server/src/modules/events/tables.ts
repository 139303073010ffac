import type { AdminEvent, EventInput } from '@atiya/core/schemas/event';
import type { ActiveRegistrationStatus, OwnRegistration } from '@atiya/core/schemas/registration';
import type { Generated, GeneratedAlways } from 'kysely';

type DefaultedColumn = Exclude<keyof AdminEvent, keyof EventInput>;

export type EventTables = {
  events: EventInput & { [Column in DefaultedColumn]: Generated<AdminEvent[Column]> };
  registrations: {
    id: Generated<string>;
    eventId: string;
    memberId: string;
    status: ActiveRegistrationStatus | 'cancelled';
    sequenceNumber: GeneratedAlways<number>;
    createdAt: Generated<string>;
    checkedInAt: string | null;
  };
  ownRegistrations: OwnRegistration;
};
