import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ColumnsStep } from './ColumnsStep';
import { FailureStep } from './FailureStep';
import { type EditableStep, getImportStep, type StepProps } from './importSteps';
import { ProgressStep } from './ProgressStep';
import { QuestionStep } from './QuestionStep';
import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';

export function ImportWizard(props: StepProps): ReactNode {
  const [reopenedStep, setReopenedStep] = useState<EditableStep | null>(null);
  const step = reopenedStep ?? getImportStep(props.job, props.draft.options);
  // Back closes a reopened step before it leaves the screen.
  usePreventRemove(reopenedStep !== null, () => setReopenedStep(null));

  switch (step) {
    case 'progress':
      return <ProgressStep {...props} />;
    case 'columns':
      return <ColumnsStep {...props} />;
    case 'review':
      return <ReviewStep {...props} onEdit={setReopenedStep} />;
    case 'failure':
      return <FailureStep {...props} onEdit={setReopenedStep} />;
    case 'result':
      return <ResultStep {...props} />;
    default:
      return <QuestionStep {...props} name={step} />;
  }
}
