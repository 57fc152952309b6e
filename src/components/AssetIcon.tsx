import type { ReactNode } from 'react';

import { IconTile } from './IconTile';
import { ASSET_CATEGORIES, type AssetCategory } from '../constants/assets';

interface Props {
  category: AssetCategory;
  isUrgent?: boolean;
}

export function AssetIcon({ category, isUrgent }: Props): ReactNode {
  return <IconTile icon={ASSET_CATEGORIES[category].icon} tone={isUrgent ? 'red' : 'blue'} />;
}
