import { sql } from 'kysely';

/** Returns the requests and reads that the event tests share, bound to `backend`. */
export function createEventRequests({ database, clock, sendRequest, sendAdminRequest }) {
  function getEventRow(event) {
    return database.selectFrom('events').selectAll().where('id', '=', event.id).executeTakeFirst();
  }

  /** Runs `statement` as the owner of the tables, with triggers reading the test's clock. */
  function runAtClockTime(statement) {
    return database.transaction().execute(async (transaction) => {
      const now = clock.getNow().toISOString();
      await sql`select set_config('atiya.request_time', ${now}, true)`.execute(transaction);
      return statement.execute(transaction);
    });
  }

  return {
    getEventRow,
    postRegistration: (event, member) =>
      sendRequest('POST', `/events/${event.id}/registration`, { member }),
    deleteRegistration: (event, member) =>
      sendRequest('DELETE', `/events/${event.id}/registration`, { member }),
    joinWaitingList: (event, member) =>
      sendRequest('POST', `/events/${event.id}/waiting-list`, { member }),
    leaveWaitingList: (event, member) =>
      sendRequest('DELETE', `/events/${event.id}/waiting-list`, { member }),
    putEvent: (event, changes) =>
      sendAdminRequest('PUT', `/admin/events/${event.id}`, { ...event, ...changes }),
    cancelEvent: (event, reason = 'Heavy rain') =>
      sendAdminRequest('POST', `/admin/events/${event.id}/cancellation`, { reason }),
    deleteMember: (member) => runAtClockTime(sql`delete from members where id = ${member.id}`),
    suspendMember: (member) =>
      runAtClockTime(sql`update members set status = 'suspended' where id = ${member.id}`),

    /** Returns the ids of the members whose registration has `status`, oldest first. */
    async listMemberIds(event, status) {
      const rows = await database
        .selectFrom('registrations')
        .select('memberId')
        .where('eventId', '=', event.id)
        .where('status', '=', status)
        .orderBy('sequenceNumber')
        .execute();
      return rows.map((row) => row.memberId);
    },
  };
}

export function getIds(rows) {
  return rows.map((row) => row.id);
}
