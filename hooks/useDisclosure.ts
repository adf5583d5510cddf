import { useState } from 'react';

/** Holds whether a sheet is open. `sheetProps` spreads onto the sheet. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return { open: () => setIsOpen(true), close, sheetProps: { isOpen, onClose: close } };
}
