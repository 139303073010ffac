import type { Member } from '@atiya/core/schemas/member';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme/tokens';

import { formatContactLine } from './formatContactLine';
import { MemberDialog } from './MemberDialog';
import { PersonSummary } from './PersonSummary';

type Props = { member: Member };

function renderBadge({ status, emailVerified, role }: Member): ReactElement | undefined {
  if (status === 'suspended') return <Badge label="Suspended" tone="error" />;
  if (!emailVerified) return <Badge label="Unverified" />;
  return role === 'admin' ? <Badge label="Admin" tone="accent" /> : undefined;
}

export function MemberRow({ member }: Props): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openDialog(): void {
    Keyboard.dismiss();
    setIsDialogOpen(true);
  }

  return (
    <>
      <Touchable onPress={openDialog} style={styles.row}>
        <PersonSummary
          name={member.name}
          details={formatContactLine(member)}
          badge={renderBadge(member)}
        />
        <Icon name="chevron-forward" size={18} />
      </Touchable>
      {isDialogOpen && <MemberDialog member={member} onDismiss={() => setIsDialogOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
