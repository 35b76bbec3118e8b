export { Slot, useBadgeCount, useShortcuts } from './contributions';
export type { BillDraft, Feature, FormSlot, Shortcut, Slots, TransferDraft } from './feature';
export type { Destination, ScreenProps } from './screens';
export { useNavigator } from './use-navigator';
