const MAX_QUOTED_LENGTH = 40;

/** A fault in one cell of a forecast file. The reader of the file adds the row number. */
export class CellError extends Error {
  constructor(columnName: string, text: string, cause: string) {
    super(
      text === ''
        ? `The ${columnName} is missing.`
        : `The ${columnName} "${text.slice(0, MAX_QUOTED_LENGTH)}" ${cause}.`,
    );
  }
}
