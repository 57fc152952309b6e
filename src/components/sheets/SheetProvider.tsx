import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '../../hooks/useRequiredContext';

/** Counts a sheet as open until the returned function is called. */
type RegisterSheet = () => () => void;

const RegisterSheetContext = createContext<RegisterSheet | null>(null);

/** Shows sheets above `children`, and hides `children` from TalkBack while one is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback<RegisterSheet>(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        <View
          importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          // Otherwise the view exists only while it is hidden, and each change reparents the screens.
          collapsable={false}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
}

export function useSheetRegistration(): void {
  const registerSheet = useRequiredContext(RegisterSheetContext, 'RegisterSheetContext');
  useEffect(() => registerSheet(), [registerSheet]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
