import type { components } from './schema';

export type Schemas = components['schemas'];

/** The two kinds of record, which have the same routes. */
export type CollectionName = 'projects' | 'films';
