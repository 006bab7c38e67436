import type { Translations } from '../../translations';
import type { assembler as english } from '../en/assembler';

export const assembler: Translations<typeof english> = {};
