import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { themedStyles } from '../theme';
import { radius, space } from '../tokens';
import { Text } from './Text';

interface DialogProps {
  title: string;
  children: ReactNode;
  onDismiss: () => void;
}

/** Open while it is mounted. It sits at the bottom, within a thumb's reach. */
export function Dialog({ title, children, onDismiss }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + space.md, marginBottom: insets.bottom + space.md };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onDismiss}
        />
        <View style={[styles.card, margins]} onAccessibilityEscape={onDismiss}>
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            bounces={false}
          >
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  card: {
    flexShrink: 1,
    marginHorizontal: space.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
  content: { gap: space.md, padding: 20 },
}));
