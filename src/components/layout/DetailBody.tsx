import type { PropsWithChildren, ReactNode } from 'react';

import { ScrollBody } from './ScrollBody';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { QueryState } from '../../types/queries';
import { StaleDataNotice } from '../states/StaleDataNotice';

interface Props extends PropsWithChildren {
  query: QueryState;
  footer?: ReactNode;
}

/** The body of a screen that shows one query: pull to refresh, and "Last updated" when stale. */
export function DetailBody({ query, footer, children }: Props): ReactNode {
  return (
    <ScrollBody footer={footer} refreshControl={usePullToRefresh()}>
      <StaleDataNotice query={query} />
      {children}
    </ScrollBody>
  );
}
