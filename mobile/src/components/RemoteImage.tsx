import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useMemo } from 'react';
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
  ...imageProps
}: Props): ReactElement {
  const authorization = isPrivate ? getAuthorizationHeader() : undefined;
  const source = useMemo(
    () => ({ uri: resolveApiUrl(path), headers: authorization ? { authorization } : undefined }),
    [path, authorization],
  );

  return (
    <Image
      source={source}
      cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
      style={[styles.image, style]}
      {...imageProps}
    />
  );
}

const styles = StyleSheet.create({
  image: { backgroundColor: colors.night },
});
