/** Ends a process that cannot start or finish, with one line for the operator. */
export function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
