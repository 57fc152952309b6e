import type { components, paths } from './api.generated';

export type Schemas = components['schemas'];

/** The query string of `GET Path`, without the paging parameters. */
export type QueryFilter<Path extends keyof paths> = Omit<
  NonNullable<NonNullable<paths[Path]['get']>['parameters']['query']>,
  'cursor' | 'limit'
>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
