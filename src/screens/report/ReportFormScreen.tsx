import type { ReactNode } from 'react';

import { ReportForm } from './form/ReportForm';
import { useBlankReport } from './form/useBlankReport';
import { StackScreen } from '../../components/layout/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function ReportFormScreen({ route }: ScreenProps<'ReportForm'>): ReactNode {
  const blankReport = useBlankReport(route.params.asset);
  return (
    <StackScreen title="Report a repair">
      {blankReport && <ReportForm key={blankReport.asset.id} blankReport={blankReport} />}
    </StackScreen>
  );
}
