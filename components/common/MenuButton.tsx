import type { ReactNode } from 'react';

import { IconButton, type IconName, ListRow, RowGroup, Sheet } from '@/design-system';
import { useDisclosure } from '@/hooks/useDisclosure';

interface MenuItem {
  icon: IconName;
  title: string;
  subtitle?: string | null;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuButtonProps {
  title: string;
  /** An entry that is `false` is left out. */
  items: (MenuItem | false)[];
  icon?: IconName;
  label?: string;
  /** Shown above the items. */
  children?: ReactNode;
}

/** A header button that opens a sheet of actions. Choosing one closes the sheet. */
export function MenuButton(props: MenuButtonProps) {
  const { icon = 'ellipsis-horizontal', label = 'More options' } = props;
  const menu = useDisclosure();

  function chooseItem(item: MenuItem) {
    menu.close();
    item.onPress();
  }

  return (
    <>
      <IconButton icon={icon} label={label} onPress={menu.open} />
      <Sheet {...menu.sheetProps} title={props.title}>
        {props.children}
        <RowGroup>
          {props.items.map(
            (item) =>
              item && <ListRow key={item.title} {...item} onPress={() => chooseItem(item)} />,
          )}
        </RowGroup>
      </Sheet>
    </>
  );
}
