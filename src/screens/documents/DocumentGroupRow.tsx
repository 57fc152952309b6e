import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DocumentGrid } from './DocumentGrid';
import { ItemHeading } from '../../components/ItemHeading';
import { spacing } from '../../constants/theme';
import { formatDate } from '../../utils/dates';
import type { DocumentGroup } from '../../utils/documents';
import { joinDetails } from '../../utils/text';

/** An asset's documents of one type, as a row of a `RowGroup`. */
export function DocumentGroupRow({ group }: { group: DocumentGroup }): ReactNode {
  const { label, documents } = group;
  const contractNumbers = new Set(documents.map(({ contractNo }) => contractNo));
  const lastUploadedAt = documents.at(-1)?.at;
  return (
    <View style={styles.row}>
      <ItemHeading
        title={label}
        titleVariant="bodyStrong"
        subtitle={joinDetails(
          ...contractNumbers,
          lastUploadedAt && `Updated ${formatDate(lastUploadedAt)}`,
        )}
      />
      <DocumentGrid label={label} documents={documents} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.small, paddingVertical: spacing.gap } });
