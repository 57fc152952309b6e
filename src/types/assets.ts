import type { Schemas } from './api';

/** What a form shows of the asset that it is about, so that it opens without a request. */
export type AssetReference = Pick<
  Schemas['AssetSummary'],
  | 'id'
  | 'assetNo'
  | 'name'
  | 'model'
  | 'assetCategory'
  | 'departmentId'
  | 'departmentName'
  | 'location'
>;
