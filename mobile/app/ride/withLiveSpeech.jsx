import { reloadAppAsync } from 'expo';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/**
 * On Android, expo-speech shuts its engine down with the activity and never makes another, though
 * the process may live on. So an app that opens a second time reloads, which gives it new modules.
 */
export function withLiveSpeech(App) {
  let hasOpened = false;
  return function Root() {
    const [needsReload, setNeedsReload] = useState(hasOpened && Platform.OS === 'android');
    useEffect(() => {
      hasOpened = true;
      if (needsReload) reloadAppAsync().catch(() => setNeedsReload(false));
    }, [needsReload]);
    return needsReload ? null : <App />;
  };
}
