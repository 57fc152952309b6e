import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/layout/Row';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import type { Schemas } from '../../types/api';
import { describeBlockReason, findAssetAction } from '../../utils/assetActions';

interface Props {
  asset: Schemas['AssetDetail'];
}

const ROW_BUTTONS = [
  { type: 'transfer', label: 'Transfer', icon: 'swap-horizontal', route: 'TransferRequestForm' },
  { type: 'scrap', label: 'Scrap', icon: 'trash-outline', route: 'ScrapRequestForm' },
  { type: 'upload', label: 'Upload', icon: 'cloud-upload-outline', route: 'DocumentUpload' },
] as const;

/** The secondary actions that the user has the right to, and the reason for each blocked one. */
export function AssetActionRow({ asset }: Props): ReactNode {
  const navigation = useNavigation();
  const buttons = ROW_BUTTONS.flatMap((button) => {
    const action = findAssetAction(asset, button.type);
    // Scrapping is final, so a button that it blocks could never be enabled.
    if (!action || action.blockReason === 'asset_scrapped') return [];
    return [{ ...button, blockReason: action.blockReason }];
  });
  const blockReasons = new Set(buttons.flatMap(({ blockReason }) => blockReason ?? []));
  if (buttons.length === 0) return null;

  return (
    <>
      <Row isWrapping>
        {buttons.map(({ label, icon, route, blockReason }) => (
          <Button
            key={label}
            label={label}
            icon={icon}
            variant="secondary"
            size="small"
            needsConnection
            isDisabled={blockReason !== null}
            onPress={() => navigation.navigate(route, { asset })}
            style={styles.button}
          />
        ))}
      </Row>
      {[...blockReasons].map((reason) => (
        <Text key={reason} variant="caption" style={styles.reason}>
          {describeBlockReason(reason)}
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.tiny },
  reason: { marginTop: -spacing.tiny, paddingHorizontal: 2 },
});
