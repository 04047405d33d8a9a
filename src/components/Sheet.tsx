import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

const styles = StyleSheet.create({ modal: { justifyContent: 'flex-end', margin: 0 } });

interface SheetProps {
  label: string;
  isVisible: boolean;
  canClose?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({
  label,
  isVisible,
  canClose = true,
  onClose,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  // The library treats a duration of 0 as unset.
  const durationMs = useReducedMotion() ? 1 : 260;
  const handleClose = canClose ? onClose : undefined;

  return (
    <Modal
      aria-label={label}
      isVisible={isVisible}
      customBackdrop={
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={handleClose}
          className="flex-1 bg-black"
        />
      }
      onBackButtonPress={handleClose}
      onSwipeComplete={handleClose}
      swipeDirection="down"
      propagateSwipe
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropOpacity={0.6}
      backdropTransitionOutTiming={durationMs}
      deviceHeight={frame.height}
      statusBarTranslucent
      style={styles.modal}
    >
      <View
        onAccessibilityEscape={handleClose}
        className="max-h-[90%] rounded-t-sheet bg-surface"
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="my-3 h-1 w-9 self-center rounded-full bg-foreground-muted opacity-50" />
        <ScrollView alwaysBounceVertical={false}>
          {/* Taking the responder keeps the modal's swipe handler from blocking the scroll. */}
          <View onStartShouldSetResponder={() => true} className="pb-4 pt-2">
            {children}
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}
