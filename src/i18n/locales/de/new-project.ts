import type { Translations } from '../../translations';
import type { newProject as english } from '../en/new-project';

export const newProject: Translations<typeof english> = {};
