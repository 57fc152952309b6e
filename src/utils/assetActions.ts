import { MESSAGES_BY_ERROR_CODE } from '../constants/errorMessages';
import type { Schemas } from '../types/api';

type AssetAction = Schemas['AssetAction'];

/** Undefined unless the user has the right to the action, which may still be blocked. */
export function findAssetAction(
  asset: Pick<Schemas['AssetDetail'], 'actions'>,
  type: AssetAction['type'],
): AssetAction | undefined {
  return asset.actions.find((action) => action.type === type);
}

/** A block reason is also the error code with which the server refuses the action. */
export function describeBlockReason(reason: NonNullable<AssetAction['blockReason']>): string {
  return MESSAGES_BY_ERROR_CODE[reason] ?? 'This isn’t possible at the moment.';
}
