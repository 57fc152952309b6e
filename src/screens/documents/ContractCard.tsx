import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useState } from 'react';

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

const PREVIEW_ASSET_COUNT = 3;
const PREVIEW_DOCUMENT_COUNT = 8;

interface Props {
  contract: Schemas['Contract'];
}

export const ContractCard = memo(function ContractCard({ contract }: Props): ReactNode {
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
      {/* The key resets its state when the list recycles this card. */}
      <ContractContents key={contract.key} contract={contract} />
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

/** Starts as a preview, because one service contract can cover hundreds of assets. */
function ContractContents({ contract: { contractNo, assets, documents } }: Props): ReactNode {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isTruncated =
    !isExpanded &&
    (assets.length > PREVIEW_ASSET_COUNT || documents.length > PREVIEW_DOCUMENT_COUNT);
  return (
    <>
      <DocumentGrid
        label={contractNo ?? 'Contract'}
        documents={isTruncated ? documents.slice(0, PREVIEW_DOCUMENT_COUNT) : documents}
      />
      <DividedRows>
        {(isTruncated ? assets.slice(0, PREVIEW_ASSET_COUNT) : assets).map((asset) => (
          <CoveredAssetRow
            key={asset.id}
            asset={asset}
            onPress={() => navigation.navigate('AssetDetail', { assetId: asset.id })}
          />
        ))}
        {isTruncated && (
          <Button
            label={`Show ${formatCount(assets.length, 'asset')} and ${formatCount(documents.length, 'image')}`}
            variant="link"
            size="small"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </DividedRows>
    </>
  );
}
