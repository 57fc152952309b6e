import type { ReactNode } from 'react';

import { IconButton } from '../IconButton';

interface Props {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function TorchButton({ isOn, onChange }: Props): ReactNode {
  return (
    <IconButton
      icon={isOn ? 'flashlight' : 'flashlight-outline'}
      label={isOn ? 'Turn torch off' : 'Turn torch on'}
      color="onFill"
      onPress={() => onChange(!isOn)}
    />
  );
}
