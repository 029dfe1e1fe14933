import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const OpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Renders the sheets of its descendants above them. Sheets see the contexts around their host. */
export function SheetHost({ children }: { readonly children: ReactNode }) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <OpenCountContext value={setOpenCount}>
      <PortalProvider>
        <View
          collapsable={false}
          importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </OpenCountContext>
  );
}

/** Hides the screen behind a sheet from TalkBack. `aria-modal` does so only for VoiceOver. */
export function useModalAccessibility(isOpen: boolean): void {
  const setOpenCount = use(OpenCountContext);
  useEffect(() => {
    if (!isOpen) return;
    setOpenCount?.((count) => count + 1);
    return () => setOpenCount?.((count) => count - 1);
  }, [isOpen, setOpenCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
