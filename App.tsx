import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "./src/components/controls/ErrorBoundary";
import { AdaptersProvider } from "./src/hooks/useAdapters";
import { useBundledFonts } from "./src/hooks/useBundledFonts";
import { CaptureProvider } from "./src/hooks/useCaptureImage";
import { RepositoryProvider } from "./src/hooks/useRepository";
import { RootNavigator } from "./src/navigation/RootNavigator";
import type { Adapters } from "./src/types/adapters";

function FontLoader({ children }: PropsWithChildren): ReactNode {
  const areFontsLoaded = useBundledFonts();
  return areFontsLoaded && children;
}

export function App({ adapters }: { adapters: Adapters }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        {/* The outer boundary covers startup. The inner one keeps the database open. */}
        <ErrorBoundary onError={adapters.hideSplashScreen}>
          <AdaptersProvider adapters={adapters}>
            <FontLoader>
              <RepositoryProvider>
                <ErrorBoundary>
                  <CaptureProvider>
                    <RootNavigator />
                  </CaptureProvider>
                </ErrorBoundary>
              </RepositoryProvider>
            </FontLoader>
          </AdaptersProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
