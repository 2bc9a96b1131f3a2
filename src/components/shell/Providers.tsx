import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useSettings } from '@/stores/settings.store';
import { PaletteContext, PALETTES } from '@/theme';

export function Providers({ children }: { children: ReactNode }): ReactNode {
  const appearance = useSettings((settings) => settings.appearance);
  const system = useColorScheme();
  const isDark = (appearance === 'system' ? system : appearance) === 'dark';
  const barContent = isDark ? 'light' : 'dark';
  return (
    <PaletteContext value={isDark ? PALETTES.dark : PALETTES.light}>
      {/* The router has one too, but in a browser it measures nothing. */}
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style={barContent} />
          <NavigationBar style={barContent} />
          {children}
        </KeyboardProvider>
      </SafeAreaProvider>
    </PaletteContext>
  );
}
