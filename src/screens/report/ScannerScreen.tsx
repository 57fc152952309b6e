import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BlockedAssetSheet } from './BlockedAssetSheet';
import { CodeEntryPanel } from './scan/CodeEntryPanel';
import { InferredAssetSheet } from './scan/InferredAssetSheet';
import { LookupFailureSheet } from './scan/LookupFailureSheet';
import { useCodeResolution } from './scan/useCodeResolution';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout/Row';
import { ScannerView } from '../../components/scanner/ScannerView';
import type { ScreenProps } from '../../navigation/routes';

export function ScannerScreen(props: ScreenProps<'Scanner'>): ReactNode {
  const { navigation, route } = props;
  const isFocused = useIsFocused();
  const [isTyping, setIsTyping] = useState(false);
  const resolution = useCodeResolution(props);
  const { result } = resolution;
  const sheetProps = {
    closeLabel: isTyping ? 'Type another code' : 'Scan another',
    onClose: resolution.clearResult,
  };

  function openPicker(initialSearch?: string): void {
    navigation.replace('AssetPicker', { purpose: route.params.purpose, initialSearch });
  }

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <ScannerView
        title={isTyping ? 'Type the code' : 'Scan asset label'}
        isActive={isFocused && !isTyping}
        isBusy={resolution.isResolving}
        onCodeScanned={resolution.handleScan}
        onClose={navigation.goBack}
        footer={
          !isTyping && (
            <Row isWrapping>
              <Button
                label="Type code"
                icon="keypad-outline"
                variant="overlay"
                onPress={() => setIsTyping(true)}
                style={styles.button}
              />
              <Button
                label="Pick from list"
                icon="list"
                variant="overlay"
                onPress={openPicker}
                style={styles.button}
              />
            </Row>
          )
        }
      />
      {isTyping && (
        <CodeEntryPanel
          isBusy={resolution.isResolving}
          onSubmit={resolution.resolveCode}
          onClose={() => setIsTyping(false)}
        />
      )}
      {result?.type === 'inferred' && (
        <InferredAssetSheet
          {...sheetProps}
          asset={result.asset}
          onConfirm={() => resolution.acceptAsset(result.asset)}
        />
      )}
      {result?.type === 'blocked' && (
        <BlockedAssetSheet
          {...sheetProps}
          asset={result.asset}
          onOpenTicket={(ticketId) => navigation.replace('TicketDetail', { ticketId })}
        />
      )}
      {result?.type === 'failed' && (
        <LookupFailureSheet
          {...sheetProps}
          code={result.code}
          error={result.error}
          isRetrying={resolution.isResolving}
          onRetry={() => resolution.resolveCode(result.code)}
          onPick={openPicker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: 10 } });
