import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { View } from 'react-native';

const SetOpenCountContext = createContext<(update: (openCount: number) => number) => void>(
  () => undefined,
);

/** Hosts the sheets, and hides `children` from VoiceOver and TalkBack while one is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <BottomSheetModalProvider>
        <View
          // Otherwise the view would be created and removed natively as its props change.
          collapsable={false}
          accessibilityElementsHidden={openCount > 0}
          importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={{ flex: 1 }}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenCountContext>
  );
}

/** Counts a sheet as open in `SheetProvider` for as long as `isOpen` is true. */
export function useCountOpenSheet(isOpen: boolean): void {
  const setOpenCount = use(SetOpenCountContext);
  useEffect(() => {
    if (!isOpen) return;
    setOpenCount((openCount) => openCount + 1);
    return () => setOpenCount((openCount) => openCount - 1);
  }, [isOpen, setOpenCount]);
}
