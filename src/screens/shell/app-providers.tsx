import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Services } from '@/services/services';
import { ServicesProvider } from '@/services/services-context';
import { StorageProvider } from '@/workflows/storage-provider';

interface AppProvidersProps {
  readonly services: Services;
  readonly children: ReactNode;
}

/** The library sits above the router and its error boundary, so unsaved edits outlive an error. */
export function AppProviders({ services, children }: AppProvidersProps) {
  return (
    <ServicesProvider services={services}>
      <StorageProvider>
        <GestureHandlerRootView style={styles.root}>
          <KeyboardProvider>{children}</KeyboardProvider>
        </GestureHandlerRootView>
      </StorageProvider>
    </ServicesProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
