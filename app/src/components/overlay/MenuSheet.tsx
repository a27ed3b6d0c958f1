import type { Action } from '@/hooks/useAction';
import { waitForDismissal } from '@/stores/overlayStore';
import { useState, type ReactElement } from 'react';
import { IconButton, ListRow, type IconName } from '../common';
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

export function MenuSheet({
  title,
  items,
  onClose,
}: {
  title: string;
  items: MenuItems;
  onClose(): void;
}): ReactElement {
  const selectItem = async (item: MenuItem): Promise<void> => {
    onClose();
    await waitForDismissal();
    await item.onPress();
  };
  return (
    <Sheet title={title} layout="list" onClose={onClose}>
      {items.map(
        (item) =>
          item && (
            <ListRow
              key={item.label}
              title={item.label}
              subtitle={item.hint}
              icon={item.icon}
              tone={item.isDestructive ? 'danger' : 'neutral'}
              trailing={false}
              onPress={() => selectItem(item)}
            />
          ),
      )}
    </Sheet>
  );
}

/** The "…" button. It renders nothing if there are no items. */
export function MenuButton({
  title,
  items,
  label = 'More actions',
}: {
  title: string;
  items: MenuItems;
  label?: string;
}): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (!items.some(Boolean)) return null;
  return (
    <>
      <IconButton icon="dots-horizontal" label={label} onPress={() => setIsOpen(true)} />
      {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
}
