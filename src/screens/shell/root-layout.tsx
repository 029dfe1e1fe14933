import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { MessageBarHost } from '@/ui/message-bar';
import { SheetHost } from '@/ui/sheet-host';
import { useColors } from '@/ui/theme';

import { SaveFailureBanner } from './save-failure-banner';
import { STACK_SCREEN_OPTIONS } from './stack-options';

export function RootLayout() {
  const colors = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StatusBar style="auto" />
      <SafeAreaProvider>
        <SaveFailureBanner>
          <SheetHost>
            <Stack screenOptions={STACK_SCREEN_OPTIONS} />
          </SheetHost>
        </SaveFailureBanner>
        <MessageBarHost />
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
