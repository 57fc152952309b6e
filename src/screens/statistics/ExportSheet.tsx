import type { ReactNode } from 'react';

import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useExportStatistics } from '../../hooks/queries/statistics';
import { type DateRange, formatDateRange } from '../../utils/dates';

interface Props {
  range: DateRange;
  onClose: () => void;
}

export function ExportSheet({ range, onClose }: Props): ReactNode {
  const exportStatistics = useExportStatistics();
  return (
    <ConfirmSheet
      title="Export statistics"
      message={`An Excel workbook with the figures and every closed ticket for ${formatDateRange(range)}.`}
      confirm={{
        label: 'Share workbook',
        icon: 'share-outline',
        isBusy: exportStatistics.isPending,
        onPress: () => exportStatistics.mutate(range, { onSuccess: onClose }),
      }}
      error={exportStatistics.error}
      onClose={onClose}
    />
  );
}
