import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { useCountOpenSheet } from './SheetProvider';
import { Text } from './Text';
import { createStyles, useGutter } from '../theme/theme';
import { radii, spacing } from '../tokens/metrics';

export const IsInSheetContext = createContext(false);

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/**
 * A modal bottom sheet, as tall as its content. The content is mounted only while the sheet shows,
 * and in a portal, so it sees no context of the screen (navigation hooks, FormProvider).
 */
export function Sheet(props: SheetProps & { title: string; children: ReactNode }) {
  const { isOpen, onClose, title } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const gutter = useGutter();
  const modalRef = useRef<BottomSheetModal>(null);
  // The library mishandles dismiss() on a sheet that is not showing.
  const isPresentedRef = useRef(false);
  useAndroidBackButton(isOpen, onClose);
  useCountOpenSheet(isOpen);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={({ style }) => <View style={[style, styles.background]} />}
      handleComponent={() => <View style={styles.handle} />}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          gap="lg"
          onAccessibilityEscape={onClose}
          style={{ paddingHorizontal: gutter, paddingBottom: insets.bottom + spacing.xl }}
        >
          <Row gap="md">
            <Text fill variant="subheading" role="heading">
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <IsInSheetContext value>{props.children}</IsInSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

function useAndroidBackButton(isEnabled: boolean, onPress: () => void) {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

const useStyles = createStyles((colors) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.strong,
    backgroundColor: colors.canvas,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.placeholder,
  },
}));
