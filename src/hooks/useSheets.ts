import { useState } from 'react';

interface Sheets<Name> {
  showSheet(name: Name): void;
  getSheetProps(name: Name): { isOpen: boolean; onClose(): void };
}

/** The state of several sheets, of which at most one is open. */
export function useSheets<Name extends string>(): Sheets<Name> {
  const [openName, setOpenName] = useState<Name | null>(null);
  return {
    showSheet: setOpenName,
    getSheetProps: name => ({
      isOpen: openName === name,
      onClose: () => setOpenName(null),
    }),
  };
}
