import type { Translations } from '../../translations';
import type { capture as english } from '../en/capture';

export const capture: Translations<typeof english> = {};
