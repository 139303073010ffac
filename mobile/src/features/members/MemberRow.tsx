import type { Member } from '@atiya/core/schemas/member';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';

import { formatContactLine } from './formatContactLine';
import { MemberDialog } from './MemberDialog';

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
      <ListRow
        title={member.name}
        subtitle={formatContactLine(member)}
        trailing={renderBadge(member)}
        onPress={openDialog}
      />
      {isDialogOpen && <MemberDialog member={member} onDismiss={() => setIsDialogOpen(false)} />}
    </>
  );
}
