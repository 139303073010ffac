import { onlineManager } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getAuthorizationHeader, resolveApiUrl } from '@/services/apiClients';
import { colors } from '@/theme/tokens';

type Props = Omit<ImageProps, 'source'> & {
  /** A path that the server returned. */
  path: string;
  /** Sends the session token, and keeps the image out of the disk cache. */
  isPrivate?: boolean;
};

export function RemoteImage({
  path,
  isPrivate = false,
  style,
  onError,
  ...imageProps
}: Props): ReactElement {
  const authorization = isPrivate ? getAuthorizationHeader() : undefined;
  const source = useMemo(
    () => ({ uri: resolveApiUrl(path), headers: authorization ? { authorization } : undefined }),
    [path, authorization],
  );
  const [attempt, setAttempt] = useState({ index: 0, hasFailed: false });

  // expo-image never repeats a failed request, so the image is remounted on reconnection.
  useEffect(() => {
    if (!attempt.hasFailed) return;
    return onlineManager.subscribe((isOnline) => {
      if (isOnline) setAttempt({ index: attempt.index + 1, hasFailed: false });
    });
  }, [attempt]);

  return (
    <Image
      key={attempt.index}
      source={source}
      onError={(event) => {
        setAttempt({ index: attempt.index, hasFailed: true });
        onError?.(event);
      }}
      cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
      style={[styles.image, style]}
      {...imageProps}
    />
  );
}

const styles = StyleSheet.create({
  image: { backgroundColor: colors.night },
});
