import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { IconName } from '../components/ui';
import { SessionProvider } from '../contexts/session';
import { queryClient } from '../lib/queries';
import { paperTheme } from '../lib/themes';
import { watchConnection } from '../services/connection';
import { GestureRoot } from './GestureRoot';

const paperSettings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Ionicons name={name as IconName} size={size} color={color} />
  ),
};

export function Providers({ children }: { children: ReactNode }): ReactElement {
  useEffect(watchConnection, []);
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <PaperProvider theme={paperTheme} settings={paperSettings}>
          <QueryClientProvider client={queryClient}>
            <SessionProvider>{children}</SessionProvider>
          </QueryClientProvider>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
