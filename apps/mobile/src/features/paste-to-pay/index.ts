import type { Feature } from '../../navigation';
import { PasteCard } from './paste-card';

export const pasteToPay: Feature = { slots: { sendFormTop: [PasteCard] } };
