import { Note, radius, space, themedStyles } from '@warmread/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

const VISIBLE_MS = { success: 2500, error: 6000 };

/** Below the header, so that a toast never covers Back. */
const TOP_OFFSET = 60;

export function showToast(type: 'success' | 'error', text: string): void {
  Toast.show({ type, text1: text, visibilityTime: VISIBLE_MS[type] });
  AccessibilityInfo.announceForAccessibility(text);
}

export function Toasts(): ReactElement {
  const styles = useStyles();
  const draw = ({
    type,
    text1 = '',
    isVisible,
  }: ToastConfigParams<unknown>): ReactElement | null =>
    isVisible ? (
      <View role="alert" style={styles.toast}>
        <Note
          icon={type === 'error' ? CircleAlert : CircleCheck}
          color={type === 'error' ? 'danger' : 'success'}
          text={text1}
        />
      </View>
    ) : null;
  return (
    <Toast
      config={{ success: draw, error: draw }}
      topOffset={useSafeAreaInsets().top + TOP_OFFSET}
    />
  );
}

const useStyles = themedStyles(colors => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: space.lg,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.panel,
    backgroundColor: colors.raised,
  },
}));
