import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useSettingsStore } from '@/state/settingsStore';
import { colors } from '@/theme/tokens';

const FIRST_ANDROID_API_WITH_BLEND_MODES = 29;

/** Filters everything below it to red. The system draws the status bar, so that is hidden instead. */
export function RedModeOverlay(): ReactElement {
  const isRedMode = useSettingsStore((settings) => settings.isRedMode);
  const hasBlendModes =
    Platform.OS !== 'android' || Platform.Version >= FIRST_ANDROID_API_WITH_BLEND_MODES;

  return (
    <>
      <StatusBar style="light" hidden={isRedMode} />
      {isRedMode && (
        <View
          testID="red-mode-overlay"
          style={[
            StyleSheet.absoluteFill,
            styles.overlay,
            hasBlendModes ? styles.multiplied : styles.translucent,
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  multiplied: { backgroundColor: colors.redFilter, mixBlendMode: 'multiply' },
  translucent: { backgroundColor: colors.translucentRedFilter },
});
