import type { ReactNode } from 'react';

import { QueryFallback } from './QueryFallback';
import type { SkeletonShape } from './Skeleton';
import { isAccessError } from '../../services/apiError';
import type { QueryState } from '../../types/queries';
import { ScrollBody } from '../layout/ScrollBody';

interface Props<Data> {
  query: QueryState<Data>;
  skeleton?: SkeletonShape;
  children: (data: Data) => ReactNode;
}

/** Renders the body of a screen once its query has data that the user may still see. */
export function QueryBoundary<Data>({
  query,
  skeleton = 'detail',
  children,
}: Props<Data>): ReactNode {
  if (query.data !== undefined && !isAccessError(query.error)) return children(query.data);
  return (
    <ScrollBody>
      <QueryFallback query={query} skeleton={skeleton} />
    </ScrollBody>
  );
}
