import type { ReactNode } from 'react';

import { RequestDetail } from './RequestDetail';
import type { ScreenProps } from '../../navigation/routes';

export function ScrapRequestDetailScreen({ route }: ScreenProps<'ScrapRequestDetail'>): ReactNode {
  return <RequestDetail type="scrap" id={route.params.requestId} />;
}
