import { createContext, useContext, useEffect, useRef, useState } from 'react';
import BottomSheet, { type BottomSheetProps } from './BottomSheet';
import DiscardSheet from './DiscardSheet';

const DirtyFlagContext = createContext({ current: false });

/** Call in the form inside a FormSheet, so that dismissing the sheet asks before dropping input. */
export function useSheetDiscardGuard(isDirty: boolean): void {
  const dirtyFlag = useContext(DirtyFlagContext);
  useEffect(() => {
    dirtyFlag.current = isDirty;
  }, [dirtyFlag, isDirty]);
}

export default function FormSheet({
  children,
  onClose,
  ...sheetProps
}: BottomSheetProps) {
  const dirtyFlag = useRef(false);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <BottomSheet
        {...sheetProps}
        onClose={() => (dirtyFlag.current ? setIsConfirming(true) : onClose())}
      >
        <DirtyFlagContext.Provider value={dirtyFlag}>
          {children}
        </DirtyFlagContext.Provider>
      </BottomSheet>
      <DiscardSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onDiscard={onClose}
      />
    </>
  );
}
