import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from './EmptyState';
import { useTheme } from '../../hooks/useTheme';

interface Props extends PropsWithChildren {
  onCrash: () => void;
}

/** Offers a restart after a rendering error, which would otherwise close the app. */
export class CrashBoundary extends Component<Props, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  componentDidCatch(): void {
    this.props.onCrash();
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashMessage onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}

function CrashMessage({ onRestart }: { onRestart: () => void }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title="Something went wrong"
        message="Your drafts are saved on this phone."
        action={{ label: 'Restart Wardfix', onPress: onRestart }}
      />
    </View>
  );
}
