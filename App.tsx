import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppStoreContext } from '@hooks/useAppStore';
import { AppContent } from '@navigation/AppContent';
import { LockGate } from '@screens/lock/LockGate';
import { CrashScreen } from '@screens/recovery/CrashScreen';
import type { Services } from '@services/types';
import { createAppStore } from '@store/createAppStore';
import { layout } from '@theme/layout';
import { ThemeProvider } from '@theme/ThemeProvider';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const [appStore] = useState(() => createAppStore(services));
  const themePreference = useStore(appStore.store, ({ data }) => data.settings.themePreference);
  useEffect(() => appStore.start(), [appStore]);
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider>
        <AppStoreContext value={appStore}>
          <ThemeProvider preference={themePreference}>
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onError={(error) => {
                services.logger.logError('render', error);
              }}
            >
              <LockGate>
                <AppContent />
              </LockGate>
            </ErrorBoundary>
          </ThemeProvider>
        </AppStoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
