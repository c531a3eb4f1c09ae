import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Button, radius, space, Text, themedStyles } from '@warmread/design';
import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '../i18n';

const SNAP_POINTS = ['92%'];

interface SheetProps {
  title: string;
  /** Stays in view above the content. */
  header: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

// The library's own parts announce themselves in English, so each is worded or replaced here.
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useWording();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
    />
  );
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function Background({ style }: Pick<BottomSheetBackdropProps, 'style'>): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

/** A scrolling sheet, open while it is mounted. The modal keeps focus and Android's Back in it. */
export function Sheet({ title, header, children, onClose }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useWording();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <BottomSheet
          enablePanDownToClose
          enableDynamicSizing={false}
          snapPoints={SNAP_POINTS}
          topInset={insets.top}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          onClose={onClose}
        >
          <View style={styles.block}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {header}
          </View>
          <BottomSheetScrollView tabIndex={0} contentContainerStyle={styles.block}>
            {children}
          </BottomSheetScrollView>
          <View style={[styles.footer, { marginBottom: insets.bottom }]}>
            <Button label={t('common.done')} onPress={onClose} />
          </View>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.panel,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  block: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
