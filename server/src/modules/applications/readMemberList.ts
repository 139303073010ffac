import { MAX_MEMBER_IMPORT_ROWS } from '@atiya/core/rules/accountLimits';
import { type Application, applicationInputSchema } from '@atiya/core/schemas/application';
import type { MemberImportRow } from '@atiya/core/schemas/memberImport';
import * as z from 'zod';

import { createFieldError } from '../../http/HttpError';
import { type CsvColumn, type CsvRow, readCsvTable } from '../../imports/readCsvTable';

type ColumnKey = 'name' | 'email' | 'membershipNo';

const COLUMNS: Record<ColumnKey, CsvColumn> = {
  name: { headers: ['Name', 'Full name', 'Member name', 'Name of member'], isRequired: true },
  email: { headers: ['Email', 'Email address', 'Email ID', 'Mail', 'Mail ID'], isRequired: true },
  membershipNo: {
    headers: [
      'Membership number',
      'Membership no',
      'Membership ID',
      'Member number',
      'Member no',
      'Member ID',
    ],
    isRequired: false,
  },
};

const cellsSchema = applicationInputSchema.extend({
  membershipNo: z
    .string()
    .max(20, 'Use at most 20 characters')
    .regex(/^[\p{L}\p{N} /-]*$/u, 'Use only letters, digits, spaces, "/" and "-"'),
});

function parseRow({ rowNumber, cells }: CsvRow<ColumnKey>): MemberImportRow {
  const values = { ...cells, name: cells.name.replace(/\s+/g, ' ') };
  const membershipNo = cells.membershipNo || null;
  const { data, error } = cellsSchema.safeParse(values);
  if (data) return { ...data, rowNumber, membershipNo, outcome: 'new', reason: null };

  const problems = error.issues.map(({ path, message }) => {
    const key = path[0] as ColumnKey;
    const [header] = COLUMNS[key].headers;
    return cells[key] === '' ? `${header} is empty` : `${header}: ${message}`;
  });
  return { ...values, rowNumber, membershipNo, outcome: 'invalid', reason: problems.join('. ') };
}

/** "007" and "7" are one number, although each is stored as it was written. */
function normalizeMembershipNo(membershipNo: string): string {
  return membershipNo.toLowerCase().replace(/^0+(?=.)/, '');
}

/** Reads a CSV member list and classifies each row against earlier rows and approved applications. */
export function readMemberList(
  text: string,
  approvedApplications: Application[],
): MemberImportRow[] {
  const rows = readCsvTable(text, COLUMNS, MAX_MEMBER_IMPORT_ROWS).map(parseRow);
  if (rows.length === 0) throw createFieldError('text', 'There are no rows below the header');

  const approvedNumbers = new Map<string, string | null>();
  const numberHolders = new Map<string, string>();
  const firstRowNumbers = new Map<string, number>();
  for (const { email, membershipNo } of approvedApplications) {
    approvedNumbers.set(email, membershipNo);
    if (membershipNo) numberHolders.set(normalizeMembershipNo(membershipNo), email);
  }

  return rows.map((row): MemberImportRow => {
    const { email, membershipNo } = row;
    if (row.outcome === 'invalid') return row;
    if (firstRowNumbers.has(email)) {
      const reason = `Same email as row ${firstRowNumbers.get(email)}`;
      return { ...row, outcome: 'duplicate', reason };
    }
    if (approvedNumbers.has(email)) {
      const reason = `Already approved, with number ${approvedNumbers.get(email)}`;
      return { ...row, outcome: 'existing', reason };
    }
    if (membershipNo) {
      const holder = numberHolders.get(normalizeMembershipNo(membershipNo));
      if (holder !== undefined) {
        const reason = `Membership number ${membershipNo} belongs to ${holder}`;
        return { ...row, outcome: 'invalid', reason };
      }
      numberHolders.set(normalizeMembershipNo(membershipNo), email);
    }
    firstRowNumbers.set(email, row.rowNumber);
    return row;
  });
}
