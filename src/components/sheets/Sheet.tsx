import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetRegistration } from './SheetProvider';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { IconButton } from '../IconButton';
import { ItemHeading } from '../ItemHeading';
import { FixedArea } from '../layout/FixedArea';

const MAX_HEIGHT_FRACTION = 0.85;

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** Called when the user dismisses the sheet. Stop rendering the sheet to close it. */
  onClose: () => void;
}

/** A bottom sheet for a choice or a confirmation, open while it is rendered. It takes no text input. */
export function Sheet(props: Props): ReactNode {
  // Its portal is above every screen, also above one that a notification opens.
  return useIsFocused() && <PresentedSheet {...props} />;
}

function PresentedSheet({ title, subtitle, footer, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const modalRef = useRef<BottomSheetModal>(null);
  useSheetRegistration();

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    // The library leaves a sheet on screen if it is unmounted before its opening animation starts.
    return () => modal?.dismiss();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // The library also reports the end of the closing animation of an unmounted sheet.
      onDismiss={() => modalRef.current && onClose()}
      stackBehavior="push"
      // As one accessible element, the sheet would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      enableContentPanningGesture={false}
      containerComponent={ModalContainer}
      // Each of the library's own three is a screen reader stop named "Bottom sheet".
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          // A flattened view would not receive VoiceOver's escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { maxHeight, paddingBottom: insets.bottom + spacing.gap }]}
        >
          <FixedArea style={styles.heading}>
            <ItemHeading
              title={title}
              subtitle={subtitle}
              titleVariant="title"
              trailing={
                <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
              }
            />
          </FixedArea>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.section}>
            {children}
          </ScrollView>
          {footer && <FixedArea style={[styles.section, styles.footer]}>{footer}</FixedArea>}
        </View>
      </BottomSheetView>
    </BottomSheetModal>
  );
}

/** Hides the screens from VoiceOver, which ignores only the siblings of a modal view. */
function ModalContainer({ children }: PropsWithChildren): ReactNode {
  return (
    <View accessibilityViewIsModal pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Dismiss"
      accessibilityHint="Returns to the screen"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: { borderRadius: radii.sheet, backgroundColor: colors.surface },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    margin: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  sheet: { gap: spacing.tiny },
  heading: { paddingLeft: spacing.screen, paddingRight: 7 },
  section: { gap: spacing.gap, paddingHorizontal: spacing.screen },
  footer: { paddingTop: spacing.gap },
}));
