export function insertRow(database, table, values) {
  return database.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();
}
