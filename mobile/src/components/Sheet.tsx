import {
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type ComponentType,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  StyleSheet,
  View,
  type TextInputProps,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { confirmDiscard } from '../stores/confirmationStore';
import { useSheetRegistration } from '../stores/openSheetsStore';
import { SPACING } from '../theme';
import { IconAction } from './IconAction';
import { SheetBackdrop, SheetBackground, SheetContainer, SheetHandle } from './SheetParts';
import { InputComponentContext } from './TextField';
import { Typography } from './Typography';
import { Underlay } from './Underlay';

interface SheetProps {
  title: string;
  /** Called once the user has closed the sheet. The parent then stops rendering it. */
  onClose: () => void;
  /** Makes closing ask first. */
  hasUnsavedChanges?: boolean;
  /** Gives the sheet a fixed height and no padding, for children that bring their own list. */
  holdsList?: boolean;
  /** With `holdsList`, the height of the children. By default they fill the screen. */
  listHeight?: number;
  /** Shown before the close button. */
  actions?: ReactNode;
  /** Hides the title and puts the close button over the children, which bring their own heading. */
  hasOwnHeading?: boolean;
  children: ReactNode;
}

const HANDLE_AND_HEADER_HEIGHT = 66;

/**
 * A modal bottom sheet that is open for as long as it is rendered. Its children render in a portal,
 * one update late, so a text input's value must come from state or a form field inside them.
 */
export function Sheet({
  title,
  onClose,
  hasUnsavedChanges = false,
  holdsList = false,
  listHeight,
  actions,
  hasOwnHeading = false,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isCovered } = useSheetRegistration();
  const modalRef = useRef<BottomSheetModal>(null);
  const listSnapPoints = useMemo(
    () => [listHeight ? HANDLE_AND_HEADER_HEIGHT + listHeight + insets.bottom : '100%'],
    [listHeight, insets.bottom],
  );

  const requestClose = useCallback(async () => {
    Keyboard.dismiss();
    if (!hasUnsavedChanges || (await confirmDiscard())) modalRef.current?.dismiss();
  }, [hasUnsavedChanges]);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => Keyboard.dismiss();
  }, []);

  const handleBackPress = useEffectEvent(() => {
    void requestClose();
    return true;
  });
  // Subscribes once, because the latest subscriber gets the event and that must be the top sheet.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <SheetBackdrop
        {...props}
        // iOS's number pad has no key that closes it.
        onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : void requestClose())}
      />
    ),
    [requestClose],
  );

  const dialogProps: ViewProps = {
    role: 'dialog',
    'aria-label': title,
    onAccessibilityEscape: () => void requestClose(),
    // An unmounted sheet is still on screen while it slides away. A second tap must not reach it.
    onStartShouldSetResponderCapture: () => modalRef.current === null,
  };

  const header = (
    <View style={[styles.header, hasOwnHeading && styles.overlaidHeader]}>
      {!hasOwnHeading && (
        <Typography
          role="heading"
          variant="titleLarge"
          color="primary"
          numberOfLines={2}
          style={styles.fill}
        >
          {title}
        </Typography>
      )}
      {actions}
      <IconAction
        icon={X}
        color="onSurfaceVariant"
        label={t('common.close')}
        onPress={() => void requestClose()}
      />
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // The library also reports the end of the closing animation of a sheet that was unmounted.
      onDismiss={() => modalRef.current && onClose()}
      stackBehavior="push"
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      enableDynamicSizing={!holdsList}
      snapPoints={holdsList ? listSnapPoints : undefined}
      topInset={insets.top + SPACING.lg}
      enablePanDownToClose={!hasUnsavedChanges}
      enableContentPanningGesture={false}
      keyboardBehavior={holdsList ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      containerComponent={SheetContainer}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <InputComponentContext value={BottomSheetTextInput as ComponentType<TextInputProps>}>
        {holdsList ? (
          <Underlay {...dialogProps} isCovered={isCovered} style={styles.fill}>
            {header}
            {children}
          </Underlay>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Underlay {...dialogProps} isCovered={isCovered}>
              {header}
              <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
                {children}
              </View>
            </Underlay>
          </BottomSheetScrollView>
        )}
      </InputComponentContext>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  overlaidHeader: { position: 'absolute', top: 0, right: 0, zIndex: 1 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
