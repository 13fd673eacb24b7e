import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSecondPass } from '@/hooks/useSecondPass';
import { colors, column, radius, sizes, space } from '@/theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const SLIDE = { duration: 220 };
const TALL = ['90%'];

interface SheetProps {
  open: boolean;
  /** Without it, the user cannot dismiss the sheet. */
  onClose?: () => void;
  title: string;
  /** The content has its own heading; `title` then only names the sheet for screen readers. */
  hideTitle?: boolean;
  /** Keeps one height, for a list that a search shortens. */
  tall?: boolean;
  children: ReactNode;
}

function Handle(): ReactElement {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

function OpenSheet({ onClose, title, hideTitle, tall, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const topInset = insets.top + space.xs;
  const [roomHeight, setRoomHeight] = useState<number>();
  // The scrim answers the tap at once. The sheet starts below the screen, so it can come second.
  const isSheetDue = useSecondPass();
  const dismiss = (): void => onClose?.();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay label={title} onRequestClose={dismiss}>
      <GestureHandlerRootView style={styles.scrim}>
        {/* Shrinking the sheet's room keeps a plain input clear of the keyboard on every platform. */}
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={dismiss}
          />
          <View
            tabIndex={-1}
            style={styles.room}
            onLayout={({ nativeEvent }) => setRoomHeight(nativeEvent.layout.height)}
          >
            {isSheetDue && (
              <BottomSheet
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                // Unclipped, or a browser scrolls the sheet's room when focus enters it mid-slide.
                detached
                animationConfigs={SLIDE}
                backgroundComponent={null}
                handleComponent={Handle}
                enableDynamicSizing={!tall}
                snapPoints={tall ? TALL : undefined}
                enableContentPanningGesture={false}
                enableOverDrag={false}
                enablePanDownToClose={onClose !== undefined}
                onClose={onClose}
                topInset={topInset}
                // When its room shrinks, the library will not move a sheet to the very top of it.
                maxDynamicContentSize={roomHeight && roomHeight - topInset - space.xs}
                style={styles.sheet}
              >
                <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                  <View style={[styles.content, { paddingBottom: insets.bottom + space.edge }]}>
                    {!hideTitle && (
                      <Text variant="heading" heading={2} style={styles.title}>
                        {title}
                      </Text>
                    )}
                    {children}
                    {onClose && (
                      <IconButton
                        icon="close"
                        color="secondary"
                        label={t('common.close')}
                        onPress={onClose}
                        style={styles.close}
                      />
                    )}
                  </View>
                </BottomSheetScrollView>
              </BottomSheet>
            )}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Overlay>
  );
}

export function Sheet(props: SheetProps): ReactNode {
  return props.open && <OpenSheet {...props} />;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  // On the web it takes the first focus, so that no button is pressed by a stray Enter.
  room: { ...column, pointerEvents: 'box-none', outlineStyle: 'solid', outlineWidth: 0 },
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: { alignItems: 'center', paddingVertical: space.sm },
  grip: { width: 40, height: 4, borderRadius: radius.round, backgroundColor: colors.border },
  content: { gap: space.lg, paddingTop: space.sm, paddingHorizontal: space.edge },
  title: { marginRight: sizes.touch - space.sm },
  close: { position: 'absolute', top: 0, right: space.sm },
});
