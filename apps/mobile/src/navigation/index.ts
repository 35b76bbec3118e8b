export { Slot, useBadgeCount, useShortcuts } from './contributions';
export type { BillDraft, Feature, FormSlot, Shortcut, Slots, TransferDraft } from './feature';
export type { Destination, ScreenProps } from './screens';
export { useMarkRead } from './use-mark-read';
export { useNavigator } from './use-navigator';
