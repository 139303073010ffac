import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { ListRow } from '@/components/ListRow';
import type { QueryState } from '@/components/QueryContent';
import { TextButton } from '@/components/TextButton';
import { getErrorMessage, NEEDS_INTERNET_MESSAGE } from '@/services/ApiError';
import { spacing } from '@/theme/tokens';

type Props = { query: QueryState<unknown> };

function describeCause({ error, fetchStatus }: Props['query']): string {
  if (fetchStatus === 'paused') return NEEDS_INTERNET_MESSAGE;
  return error ? getErrorMessage(error) : 'The society has none for this place and night.';
}

export function MissingForecast({ query }: Props): ReactElement {
  const isLoading = query.data === undefined && query.fetchStatus === 'fetching';
  const canRetry = query.error !== null && query.fetchStatus === 'idle';

  return (
    <View style={styles.container}>
      <Divider />
      <ListRow
        icon="cloudy-night-outline"
        title={isLoading ? 'Loading the forecast…' : 'Forecast unavailable'}
        subtitle={isLoading ? 'Cloud and seeing, hour by hour' : describeCause(query)}
        trailing={
          canRetry && (
            <TextButton
              label="Reload"
              accessibilityLabel="Reload the forecast"
              onPress={() => void query.refetch()}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: -spacing.medium },
});
