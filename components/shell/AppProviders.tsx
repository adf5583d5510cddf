import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, use } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Toaster } from 'sonner-native';

import {
  IsDarkThemeContext,
  IsOfflineContext,
  radii,
  SheetProvider,
  typography,
  useColors,
} from '@/design-system';
import { useIsOffline } from '@/hooks/useConnection';

import { ConnectionProvider } from './ConnectionProvider';

export function AppProviders({ children }: { children: ReactNode }) {
  const colors = useColors();
  const baseTheme = use(IsDarkThemeContext) ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.canvas } };

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.canvas }}>
      <ThemeProvider value={theme}>
        <KeyboardProvider>
          <ConnectionProvider>
            <IsOfflineContext value={useIsOffline()}>
              <SheetProvider>{children}</SheetProvider>
            </IsOfflineContext>
          </ConnectionProvider>
          <Toaster
            visibleToasts={2}
            toastOptions={{
              style: {
                backgroundColor: colors.floating,
                borderRadius: radii.card,
                borderWidth: 1,
                borderColor: colors.strong,
              },
              titleStyle: { ...typography.label, fontWeight: 'normal', color: colors.text },
              descriptionStyle: { ...typography.caption, color: colors.secondary },
              actionButtonTextStyle: { ...typography.captionStrong, fontWeight: 'normal' },
            }}
          />
          <StatusBar style="auto" />
        </KeyboardProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
