import type { Application } from '@atiya/core/schemas/application';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { requestConfirmation } from '@/state/confirmationStore';
import { showToast } from '@/state/toastStore';

import { formatContactLine } from '../members/formatContactLine';
import { useDeleteApplication } from './applicationQueries';

type Props = { application: Application };

export function DecidedApplicationRow({ application }: Props): ReactElement {
  const { id, name } = application;
  const deletion = useDeleteApplication(id);

  function confirmDeletion(): void {
    requestConfirmation({
      title: 'Delete this application?',
      message: `The name and email are erased, and ${name} cannot sign up without applying again.`,
      confirmLabel: 'Delete',
      onConfirm: () => deletion.run(undefined, () => showToast('The application was deleted')),
    });
  }

  return (
    <ListRow
      title={name}
      subtitle={formatContactLine(application)}
      trailing={
        <IconButton
          icon="trash-outline"
          label={`Delete the application of ${name}`}
          onPress={confirmDeletion}
        />
      }
    />
  );
}
