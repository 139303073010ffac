import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { openLink } from '@/services/externalLinks';
import { spacing } from '@/theme/tokens';

import { parseSource } from './links';

type Props = { source: string };

export function SourceRow({ source }: Props): ReactElement {
  const { description, link } = parseSource(source);
  const text = (
    <View style={styles.text}>
      <AppText variant="secondary" color="text">
        {description}
      </AppText>
      {link && (
        <AppText variant="caption" color="accentText">
          {link.host}
        </AppText>
      )}
    </View>
  );

  if (link === undefined) return <View style={styles.source}>{text}</View>;
  return (
    <Touchable role="link" onPress={() => openLink(link.url)} style={styles.source}>
      {text}
      <Icon name="open-outline" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  source: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.medium },
  text: { flex: 1, paddingRight: spacing.medium },
});
