import BottomSheet from '@gorhom/bottom-sheet';
import Check from 'lucide-react-native/icons/check';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { DARK_PALETTE, RADII, SPACING } from '@/constants/theme';

export const SHEET_HEADER_HEIGHT = 48;
const ANIMATION_CONFIG = { duration: 220, easing: Easing.out(Easing.cubic) };

interface SheetHeaderContent {
  /** Shown at the leading edge of the header. */
  title: ReactNode;
  /** The user asks to close the sheet. */
  onDismiss(): void;
}

/** The sheet takes its draggable header as a component without props. */
const HeaderContext = createContext<SheetHeaderContent | null>(null);

function SheetHeader(): ReactElement {
  const header = use(HeaderContext);
  return (
    <View style={styles.header}>
      <View style={styles.grabber} />
      {header?.title}
      <IconButton
        icon={Check}
        label="Done"
        testID="close-panel-button"
        onPress={header?.onDismiss}
      />
    </View>
  );
}

interface ToolSheetProps extends SheetHeaderContent {
  isOpen: boolean;
  contentHeight: number;
  /** Runs from -1, closed, to 0, open. */
  animatedIndex: SharedValue<number>;
  /** The sheet has left the screen, and can be unmounted. */
  onClosed(): void;
  children: ReactNode;
}

/** A low bottom sheet that opens when it is mounted. */
export function ToolSheet({
  isOpen,
  title,
  contentHeight,
  animatedIndex,
  onDismiss,
  onClosed,
  children,
}: ToolSheetProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  useEffect(() => (isOpen ? sheetRef.current?.expand() : sheetRef.current?.close()), [isOpen]);

  return (
    <HeaderContext value={{ title, onDismiss }}>
      <BottomSheet
        ref={sheetRef}
        snapPoints={[SHEET_HEADER_HEIGHT + contentHeight + insets.bottom]}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        enableDynamicSizing={false}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enablePanDownToClose
        // A slider in the content would otherwise drag the sheet.
        enableContentPanningGesture={false}
        // By default the content is one element, whose controls VoiceOver cannot reach.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={SheetHeader}
        style={styles.sheet}
        onChange={(index) => {
          // The sheet ignores `close` until it has its layout.
          if (index === 0 && !isOpen) sheetRef.current?.close();
        }}
        onClose={() => {
          if (isOpen) onDismiss();
          onClosed();
        }}>
        <View
          testID="tool-panel"
          aria-hidden={!isOpen}
          style={{ height: contentHeight, pointerEvents: isOpen ? 'auto' : 'none' }}>
          {children}
        </View>
      </BottomSheet>
    </HeaderContext>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: DARK_PALETTE.sheet,
  },
  header: {
    height: SHEET_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.sm,
  },
  grabber: {
    position: 'absolute',
    top: SPACING.xs + 1,
    left: '50%',
    width: 36,
    height: 4,
    marginLeft: -18,
    borderRadius: 2,
    backgroundColor: DARK_PALETTE.hairline,
  },
});
