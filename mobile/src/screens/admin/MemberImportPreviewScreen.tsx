import type { MemberImport, MemberImportRow } from '@atiya/core/schemas/memberImport';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListScreenLayout } from '@/components/layout/ListScreenLayout';
import { Notice } from '@/components/Notice';
import { StatRow } from '@/components/StatRow';
import { useImportMembers } from '@/features/applications/applicationQueries';
import { formatContactLine } from '@/features/members/formatContactLine';
import { PersonSummary } from '@/features/members/PersonSummary';
import { showToast } from '@/state/toastStore';
import { formatCount } from '@/utils/formatCount';

type Outcome = MemberImportRow['outcome'];

type Props = StaticScreenProps<MemberImport & { text: string }>;

/** In display order: the rows that need attention come first. */
const OUTCOME_BADGES = [
  { outcome: 'invalid', label: 'Problem', tone: 'error' },
  { outcome: 'duplicate', label: 'Repeat', tone: 'accent' },
  { outcome: 'new', label: 'New', tone: 'success' },
  { outcome: 'existing', label: 'Known', tone: 'neutral' },
] as const;

function filterRows(rows: MemberImportRow[], outcome: Outcome): MemberImportRow[] {
  return rows.filter((row) => row.outcome === outcome);
}

export function MemberImportPreviewScreen({ route }: Props): ReactElement {
  const { rows, text } = route.params;
  const navigation = useNavigation();
  const mutation = useImportMembers();
  const newRows = filterRows(rows, 'new');
  const unnumberedRowCount = newRows.filter(({ membershipNo }) => membershipNo === null).length;
  const items = OUTCOME_BADGES.flatMap(({ outcome, ...badge }) =>
    filterRows(rows, outcome).map((row) => ({ ...row, badge, id: String(row.rowNumber) })),
  );

  function handleImported(result: MemberImport): void {
    showToast(`Imported ${formatCount(filterRows(result.rows, 'new').length, 'new member')}`);
    if (navigation.isFocused()) navigation.dispatch(StackActions.pop(2));
  }

  return (
    <ListScreenLayout
      eyebrow="Import a member list"
      title="Preview"
      isGrouped
      items={items}
      renderItem={(item) => (
        <PersonSummary
          name={`Row ${item.rowNumber}: ${item.name || 'no name'}`}
          details={[formatContactLine(item), item.reason].filter(Boolean).join('\n')}
          badge={<Badge {...item.badge} />}
        />
      )}
      emptyState={<EmptyState icon="document-outline" title="This list has no rows" />}
      footer={
        <Button
          label={`Import ${formatCount(newRows.length, 'member')}`}
          isDisabled={newRows.length === 0}
          isLoading={mutation.isPending}
          onPress={() => mutation.run(text, handleImported)}
        />
      }
    >
      <Card isEmphasized>
        <AppText variant="cardTitle">
          {`${newRows.length} of ${formatCount(rows.length, 'row')} can be imported`}
        </AppText>
        <StatRow
          stats={OUTCOME_BADGES.map(({ outcome, label }) => ({
            label,
            value: String(filterRows(rows, outcome).length),
          }))}
        />
        <AppText variant="secondary">Nothing has changed yet. Only new rows are imported.</AppText>
      </Card>
      {unnumberedRowCount > 0 && (
        <Notice
          tone="accent"
          message={`${formatCount(unnumberedRowCount, 'row')} will get a new membership number. To keep existing numbers, put them in a column headed “Membership number”.`}
        />
      )}
    </ListScreenLayout>
  );
}
