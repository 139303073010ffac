import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { useDevice } from '@/device/DeviceContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { getAuthorizationHeader, memberClient, resolveApiUrl } from '@/services/apiClients';
import { colors } from '@/theme/tokens';

export function ExportDataRow(): ReactElement {
  const { share } = useDevice();
  const { isPending, run } = useApiMutation(async () => {
    // The download bypasses the API client, which reports no connection and handles a 401.
    await memberClient.get('/me');
    await share.shareDownload({
      url: resolveApiUrl('/me/export'),
      headers: { Authorization: getAuthorizationHeader() ?? '' },
      fileName: 'atiya-my-data.json',
      mimeType: 'application/json',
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
