import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector, GestureHandlerRootView} from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from './IconButton';
import {useModalQueue, useModalsPaused} from './modals';
import {Text} from './Text';

const PULL_TO_CLOSE = 48;

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
  footer?: ReactNode;
  dismissable?: boolean;
  /** iOS shows one modal at a time, so open the next one from here. */
  onHidden?: () => void;
}

export function Sheet({
  visible,
  onClose,
  title,
  children,
  footer,
  dismissable = true,
  onHidden,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const paused = useModalsPaused();
  // It keeps its place until it has slid away.
  const [onScreen, setOnScreen] = useState(false);
  useModalQueue(visible || onScreen);
  const dismiss = dismissable ? onClose : () => undefined;
  const pullDown = Gesture.Pan()
    .runOnJS(true)
    .enabled(dismissable)
    .activeOffsetY(PULL_TO_CLOSE)
    .onStart(() => dismiss());
  return (
    <Modal
      isVisible={visible && !paused}
      aria-label={title}
      onBackdropPress={dismiss}
      onBackButtonPress={dismiss}
      onModalWillShow={() => setOnScreen(true)}
      onModalHide={() => {
        setOnScreen(false);
        if (!visible) onHidden?.();
      }}
      animationInTiming={200}
      animationOutTiming={150}
      backdropOpacity={0.55}
      statusBarTranslucent
      style={[styles.modal, {paddingTop: top + 16}]}>
      <KeyboardAvoidingView behavior="padding" style={styles.shrink}>
        <View
          className="w-full max-w-phone shrink self-center rounded-t-hero bg-card"
          style={{paddingBottom: bottom}}>
          <View>
            <GestureHandlerRootView style={styles.header}>
              <GestureDetector gesture={pullDown}>
                <View collapsable={false}>
                  <View className="mt-2 h-1 w-10 self-center rounded-full bg-line" />
                  <View className="min-h-11 justify-center py-1 pl-5 pr-14">
                    <Text variant="heading">{title}</Text>
                  </View>
                </View>
              </GestureDetector>
            </GestureHandlerRootView>
            {dismissable && (
              <View className="absolute right-2 top-3">
                <IconButton icon={X} tone="muted" label={t('close')} onPress={onClose} />
              </View>
            )}
          </View>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={styles.shrink}>
            <View className="gap-3 px-5 pb-3 pt-1">{children}</View>
          </ScrollView>
          {footer ? <View className="gap-2 border-t border-line px-5 py-3">{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: {margin: 0, justifyContent: 'flex-end'},
  header: {flexGrow: 0},
  shrink: {flexGrow: 0, flexShrink: 1},
});
