import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { fontFiles } from './src/lib/fonts';
import { Providers } from './src/navigation/Providers';
import { RootStack } from './src/navigation/RootStack';

export function App(): ReactElement | null {
  const [loaded, failed] = useFonts(fontFiles);
  // A browser swaps fonts in as they arrive. A phone would keep the fallback for text that it has drawn.
  if (Platform.OS !== 'web' && !loaded && !failed) return null;
  return (
    <Providers>
      <StatusBar style="dark" />
      <RootStack />
    </Providers>
  );
}
