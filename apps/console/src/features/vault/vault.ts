import type { ConsoleFeature } from '../../feature.ts';
import { VaultPanel } from './vault-panel.tsx';

export const vault: ConsoleFeature = { customerPanels: [{ title: 'Vault', Component: VaultPanel }] };
