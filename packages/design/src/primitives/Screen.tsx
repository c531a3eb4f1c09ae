import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { themedStyles } from '../theme';
import { space, TOUCH_TARGET } from '../tokens';
import { Text } from './Text';

export interface ScreenProps {
  title?: string;
  leading?: ReactNode;
  actions?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** For content that is a list, which scrolls by itself. */
  list?: boolean;
  children?: ReactNode;
}

/** A header, content that scrolls, and a footer, clear of the system's bars and the keyboard. */
export function Screen({
  title,
  leading,
  actions,
  footer,
  list = false,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.header}>
          <View style={[styles.side, title === undefined && styles.fill]}>{leading}</View>
          {title !== undefined && (
            <Text variant="headline" role="heading" numberOfLines={2} centered style={styles.fill}>
              {title}
            </Text>
          )}
          <View style={[styles.side, styles.actions]}>{actions}</View>
        </View>
        {list ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        )}
        {footer ? (
          <ScrollView
            style={styles.footer}
            contentContainerStyle={styles.footerContent}
            keyboardShouldPersistTaps="handled"
            bounces={false}
          >
            {footer}
          </ScrollView>
        ) : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: space.xs,
  },
  // Both sides have room for two icons, which keeps the title in the middle.
  side: { flexDirection: 'row', alignItems: 'center', minWidth: 2 * TOUCH_TARGET },
  actions: { justifyContent: 'flex-end' },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.xl },
  // With large text a footer could fill the screen, so it scrolls beyond half.
  footer: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '50%',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  footerContent: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
