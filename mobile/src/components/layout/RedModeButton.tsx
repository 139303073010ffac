import type { ReactElement } from 'react';

import { useSettingsStore } from '@/state/settingsStore';

import { IconButton } from '../IconButton';

export function RedModeButton(): ReactElement {
  const isRedMode = useSettingsStore((settings) => settings.isRedMode);

  return (
    <IconButton
      icon={isRedMode ? 'eye' : 'eye-outline'}
      label={isRedMode ? 'Turn red mode off' : 'Turn red mode on'}
      isActive={isRedMode}
      onPress={() => useSettingsStore.setState({ isRedMode: !isRedMode })}
    />
  );
}
