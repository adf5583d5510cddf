import { useState } from 'react';

import { useDisclosure } from './useDisclosure';

/** A `useDisclosure` for a sheet about one item. `item` stays set while the sheet slides away. */
export function useItemDisclosure<Item>() {
  const [item, setItem] = useState<Item>();
  const disclosure = useDisclosure();

  function open(nextItem: Item) {
    setItem(nextItem);
    disclosure.open();
  }

  return { ...disclosure, item, open };
}
