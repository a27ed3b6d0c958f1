export { MenuButton, MenuSheet, type MenuItem, type MenuItems } from '../overlay/MenuSheet';
export { Sheet } from '../overlay/Sheet';
export type { ScreenAction } from './ActionButtons';
export { MissingRecordScreen } from './MissingRecordScreen';
export { Screen } from './Screen';
export { ScrollBody } from './ScrollBody';
export { SyncBadge } from './SyncBadge';
