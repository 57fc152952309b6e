import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { CoveredAssetRow } from './CoveredAssetRow';
import { DocumentGrid } from './DocumentGrid';
import { Button } from '../../components/Button';
import { Card, DividedRows } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ItemHeading } from '../../components/ItemHeading';
import { useCurrentUser } from '../../hooks/useSession';
import type { Schemas } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { hasRole } from '../../utils/roles';
import { formatCount, joinDetails } from '../../utils/text';

export const ContractCard = memo(function ContractCard({
  contract,
}: {
  contract: Schemas['Contract'];
}): ReactNode {
  const navigation = useNavigation();
  const isAdministrator = hasRole(useCurrentUser(), 'admin');
  const { contractNo, assets } = contract;
  const title = contractNo ?? 'No contract number';

  function addAttachment(): void {
    navigation.navigate('DocumentUpload', {
      docType: 'contract',
      contractNo: contractNo ?? undefined,
      asset: assets.length === 1 ? assets[0] : undefined,
      coveredAssets: assets,
    });
  }

  return (
    <Card>
      <ItemHeading
        leading={<IconTile icon="document-text-outline" tone={contractNo ? 'blue' : 'grey'} />}
        title={title}
        subtitle={joinDetails(
          formatCount(assets.length, 'asset'),
          `Updated ${formatDate(contract.lastUploadedAt)}`,
        )}
      />
      {/* The key resets the grid's viewer when the list recycles this card. */}
      <DocumentGrid
        key={contract.key}
        label={contractNo ?? 'Contract'}
        documents={contract.documents}
      />
      <DividedRows>
        {assets.map((asset) => (
          <CoveredAssetRow
            key={asset.id}
            asset={asset}
            onPress={() => navigation.navigate('AssetDetail', { assetId: asset.id })}
          />
        ))}
      </DividedRows>
      {isAdministrator && (
        <Button
          label="Add attachment"
          accessibilityLabel={`Add attachment: ${title}`}
          icon="attach"
          variant="secondary"
          size="small"
          needsConnection
          onPress={addAttachment}
        />
      )}
    </Card>
  );
});
