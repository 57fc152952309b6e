import type { ReactNode } from 'react';

import { AssetIcon } from '../../components/AssetIcon';
import { Badge, type BadgeProps } from '../../components/Badge';
import { ItemHeading } from '../../components/ItemHeading';
import type { AssetCategory } from '../../constants/assets';

interface Props {
  name: string;
  category: AssetCategory;
  subtitle: string;
  badge: BadgeProps;
}

/** The top of a detail screen about an asset. */
export function AssetHeading({ name, category, subtitle, badge }: Props): ReactNode {
  return (
    <ItemHeading
      leading={<AssetIcon category={category} />}
      title={name}
      titleVariant="title"
      subtitle={subtitle}
      trailing={<Badge {...badge} />}
    />
  );
}
