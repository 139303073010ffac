import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { useDevice } from '@/device/DeviceContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { memberClient } from '@/services/apiClients';
import { colors } from '@/theme/tokens';

export function ExportDataRow(): ReactElement {
  const { share } = useDevice();
  const { isPending, run } = useApiMutation(async () => {
    const { data } = await memberClient.get<object>('/me/export');
    await share.shareFile({
      fileName: 'atiya-my-data.json',
      mimeType: 'application/json',
      text: JSON.stringify(data, null, 2),
    });
  }, []);

  return (
    <ListRow
      icon="download-outline"
      title="Export my data"
      trailing={isPending ? <ActivityIndicator color={colors.accent} /> : null}
      onPress={isPending ? undefined : run}
    />
  );
}
