// Hosts the bottom sheets above its children, and hides the children from
// screen readers while a sheet is open.

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Unsubscribe } from '../../device/subscription';

interface Props {
  children: ReactNode;
}

/** Registers one open sheet, until the returned function is called. */
export const OpenSheetContext = createContext<(() => Unsubscribe) | null>(null);

export function SheetHost({ children }: Props) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);
  return (
    <OpenSheetContext value={registerOpenSheet}>
      <BottomSheetModalProvider>
        <View
          aria-hidden={openSheetCount > 0}
          collapsable={false}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
