import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../EmptyState';

export function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <View style={styles.container}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Atiya could not show this screen. What you have saved is safe."
        action={{ label: 'Start again', onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
});
