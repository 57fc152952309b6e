import type { PropsWithChildren, ReactNode } from 'react';

import { AssetIcon } from '../../components/AssetIcon';
import { Card } from '../../components/Card';
import { ItemHeading } from '../../components/ItemHeading';
import { createThemedStyles } from '../../hooks/useTheme';
import type { AssetReference } from '../../types/assets';
import { joinDetails } from '../../utils/text';

/** A card with an outline, which sets it apart from the surface of a sheet. */
export function Panel({ children }: PropsWithChildren): ReactNode {
  return <Card style={useStyles().panel}>{children}</Card>;
}

/** Names an asset inside a sheet. `children` follow its heading. */
export function AssetPanel({
  asset,
  children,
}: PropsWithChildren<{ asset: AssetReference }>): ReactNode {
  return (
    <Panel>
      <ItemHeading
        leading={<AssetIcon category={asset.assetCategory} />}
        title={asset.name}
        subtitle={joinDetails(asset.departmentName, asset.location, asset.assetNo)}
      />
      {children}
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { borderWidth: 1, borderColor: colors.inputBorder },
}));
