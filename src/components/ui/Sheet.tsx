import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, layout, radii, space } from '@/theme';

import { Text } from './Text';

interface SheetProps {
  children: ReactNode;
  title?: string;
  /** Called after a swipe, a tap outside or Android back. Without it, these do nothing. */
  onClose?: () => void;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ children, title, onClose }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isDismissible = onClose !== undefined;

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose?.();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  function handleDismiss(): void {
    // The library also reports the closing animation that follows an unmount.
    if (modalRef.current) onClose?.();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + space[6]}
      enablePanDownToClose={isDismissible}
      onDismiss={handleDismiss}
      backdropComponent={isDismissible ? DismissingBackdrop : BlockingBackdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - layout.contentMaxWidth) / 2) }}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + space[4] }]}
        >
          {title !== undefined && (
            <Text role="heading" variant="heading">
              {title}
            </Text>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const BACKDROP_PROPS = { appearsOnIndex: 0, disappearsOnIndex: -1, accessibilityHint: '' };

function DismissingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      {...BACKDROP_PROPS}
      accessibilityLabel={t('common.closeSheet')}
    />
  );
}

function BlockingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} accessible={false} pressBehavior="none" />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyleHook((colors) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.full,
    backgroundColor: colors.separator,
  },
  content: { gap: space[4], paddingHorizontal: layout.screenMargin, paddingTop: space[2] },
}));
