import { type ReactNode, useState } from 'react';

import { ApprovalCard } from './ApprovalCard';
import { ChipGroup } from '../../components/Chip';
import { PagedList } from '../../components/layout/PagedList';
import { StackScreen } from '../../components/layout/Screen';
import type { EmptyStateProps } from '../../components/states/EmptyState';
import type { ApprovalType } from '../../constants/assetRequests';
import { useActionSummary } from '../../hooks/queries/actionSummary';
import { useApprovals } from '../../hooks/queries/approvals';
import { countApprovals } from '../../utils/approvals';
import { listOptions } from '../../utils/options';

const FILTER_LABELS: Record<ApprovalType, string> = {
  repair: 'Repairs',
  transfer: 'Transfers',
  scrap: 'Scrapping',
};

const NO_APPROVALS_STATE: EmptyStateProps = {
  icon: 'shield-checkmark-outline',
  tone: 'green',
  title: 'Nothing to approve',
  message: 'Costly repairs, transfers and scrapping appear here when they need your decision.',
};

export function ApprovalsScreen(): ReactNode {
  const [type, setType] = useState<ApprovalType>();
  const query = useApprovals({ type });
  const summary = useActionSummary();
  const totalCount = summary ? countApprovals(summary) : 0;
  const options = [
    { value: undefined, label: totalCount > 0 ? `All ${totalCount}` : 'All' },
    ...listOptions(FILTER_LABELS),
  ];

  return (
    <StackScreen
      title="My approvals"
      headerControls={<ChipGroup options={options} value={type} onChange={setType} />}
    >
      <PagedList
        filterKey={type}
        query={query}
        items={query.data}
        getKey={(approval) => approval.id}
        renderItem={(approval) => <ApprovalCard approval={approval} />}
        skeleton="cards"
        emptyState={
          type
            ? {
                icon: 'filter-outline',
                title: `No ${FILTER_LABELS[type].toLowerCase()} to approve`,
                message: 'Other kinds of request may be waiting.',
                action: { label: 'Show all', onPress: () => setType(undefined) },
              }
            : NO_APPROVALS_STATE
        }
      />
    </StackScreen>
  );
}
