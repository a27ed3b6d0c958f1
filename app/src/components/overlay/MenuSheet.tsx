import type { Action } from '@/hooks/useAction';
import { useLayout } from '@/hooks/useLayout';
import { waitForDismissal } from '@/stores/overlayStore';
import { compact } from 'lodash-es';
import { useRef, useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { IconButton, ListRow, type IconName } from '../common';
import { Popover } from './Popover';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: Action;
  hint?: string;
  isDestructive?: boolean;
}

/** Falsy entries are skipped, so that items can be conditional. */
export type MenuItems = readonly (MenuItem | false | null | undefined)[];

interface MenuProps {
  items: MenuItems;
  onClose(): void;
}

function MenuRows({ items, onClose }: MenuProps): ReactElement[] {
  const selectItem = async (item: MenuItem): Promise<void> => {
    onClose();
    await waitForDismissal();
    await item.onPress();
  };
  return compact(items).map((item) => (
    <ListRow
      key={item.label}
      title={item.label}
      subtitle={item.hint}
      icon={item.icon}
      tone={item.isDestructive ? 'danger' : 'neutral'}
      trailing={false}
      onPress={() => selectItem(item)}
    />
  ));
}

export function MenuSheet({ title, ...menuProps }: MenuProps & { title: string }): ReactElement {
  return (
    <Sheet title={title} layout="list" onClose={menuProps.onClose}>
      <MenuRows {...menuProps} />
    </Sheet>
  );
}

/** The "…" button, which opens a sheet, or a popover at a desk. It renders nothing if there are no items. */
export function MenuButton({
  title,
  items,
  label = 'More actions',
}: {
  title: string;
  items: MenuItems;
  label?: string;
}): ReactElement | null {
  const { isDesk } = useLayout();
  const button = useRef<View>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [popoverAnchor, setPopoverAnchor] = useState<LayoutRectangle | null>(null);
  if (!items.some(Boolean)) return null;

  const openMenu = (): void => {
    if (isDesk) button.current?.measureInWindow((x, y, width, height) => setPopoverAnchor({ x, y, width, height }));
    else setIsSheetOpen(true);
  };
  const closePopover = (): void => setPopoverAnchor(null);
  return (
    <View ref={button} collapsable={false}>
      <IconButton icon="dots-horizontal" label={label} onPress={openMenu} />
      {isSheetOpen && <MenuSheet title={title} items={items} onClose={() => setIsSheetOpen(false)} />}
      {popoverAnchor && (
        <Popover label={title} anchor={popoverAnchor} onClose={closePopover}>
          <MenuRows items={items} onClose={closePopover} />
        </Popover>
      )}
    </View>
  );
}
