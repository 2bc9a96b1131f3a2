import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useSettings } from '@/stores/settings.store';
import { PaletteContext, PALETTES } from '@/theme';

export function Providers({ children }: { children: ReactNode }): ReactNode {
  const appearance = useSettings((settings) => settings.appearance);
  const system = useColorScheme();
  const isDark = (appearance === 'system' ? system : appearance) === 'dark';
  return (
    <PaletteContext value={isDark ? PALETTES.dark : PALETTES.light}>
      <KeyboardProvider>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </KeyboardProvider>
    </PaletteContext>
  );
}
