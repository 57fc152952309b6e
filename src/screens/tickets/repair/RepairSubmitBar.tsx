import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { ButtonProps } from '../../../components/Button';
import { SubmitBar } from '../../../components/forms/SubmitBar';
import { ItemHeading } from '../../../components/ItemHeading';
import { Text } from '../../../components/Text';
import { useMoneyFormat } from '../../../hooks/useHospital';
import {
  calculateTotalCost,
  exceedsCostLimit,
  parseParts,
  type RepairValues,
} from '../../../utils/ticketRepair';

type ActionType = RepairValues['actionType'];

// Below this width the two buttons can stack, which leaves no room for a field above the keyboard.
const MIN_TWO_BUTTON_WIDTH = 350;

interface Props {
  control: Control<RepairValues>;
  approvalCostLimit: string;
  isBusy: boolean;
  error: Error | null;
  onSubmit: (actionType: ActionType) => void;
}

/** The running total against the approval limit, above the form's two buttons. */
export function RepairSubmitBar({
  control,
  approvalCostLimit,
  isBusy,
  error,
  onSubmit,
}: Props): ReactNode {
  const { formatAmount } = useMoneyFormat();
  const { width, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isCompact = isKeyboardVisible && width / fontScale < MIN_TWO_BUTTON_WIDTH;
  const [parts, lastActionType] = useWatch({ control, name: ['parts', 'actionType'] });
  const totalCost = calculateTotalCost(parseParts(parts));
  const isOverLimit = exceedsCostLimit(totalCost, approvalCostLimit);

  function buildButton(label: string, actionType: ActionType): ButtonProps {
    return {
      label,
      isBusy: isBusy && actionType === lastActionType,
      isDisabled: isBusy && actionType !== lastActionType,
      onPress: () => onSubmit(actionType),
    };
  }

  return (
    <>
      <ItemHeading
        title="Total"
        subtitle={`${isOverLimit ? 'Over' : 'Within'} the ${formatAmount(approvalCostLimit)} limit`}
        trailing={
          <Text variant="title" testID="repair-total">
            {formatAmount(totalCost)}
          </Text>
        }
      />
      <SubmitBar
        primary={buildButton(isOverLimit ? 'Submit for approval' : 'Finish repair', 'record')}
        secondary={isCompact ? undefined : buildButton('Save draft', 'save_draft')}
        error={error}
        onRetry={() => onSubmit(lastActionType)}
      />
    </>
  );
}
