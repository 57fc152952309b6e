import type { Schemas } from './api';
import type { AssetReference } from './assets';

/** What a new plan covers: one asset, or every asset of a model. */
export type PlanTarget = { asset: AssetReference } | { assetModel: Schemas['AssetModel'] };
