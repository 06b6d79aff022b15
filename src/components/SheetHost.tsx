import { PortalHost } from '@gorhom/portal';
import {
  createContext,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheetToastAvoidance } from './toastOffset';

export const SHEET_HOST_NAME = 'sheets';
export const SheetCountContext = createContext<
  Dispatch<SetStateAction<number>>
>(() => {});

/**
 * Draws sheets over the navigator, and hides it from screen readers meanwhile. Sheets are not
 * native modals: those would cover the app lock, and iOS cannot open a picker while one closes.
 */
export default function SheetHost({ children }: { children: ReactNode }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  useSheetToastAvoidance(openSheetCount > 0);
  return (
    <SheetCountContext.Provider value={setOpenSheetCount}>
      <View
        style={styles.content}
        aria-hidden={openSheetCount > 0}
        collapsable={false}
      >
        {children}
      </View>
      <PortalHost name={SHEET_HOST_NAME} />
    </SheetCountContext.Provider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
