import type { JSX, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLUMN, RADIUS, SPACE, TARGET } from '../../constants/theme';
import { Icon } from '../base/Icon';
import { Tap } from '../base/Tap';
import { Txt } from '../base/Txt';
import { themed } from '../hooks/theme';
import { useRoutes } from '../hooks/useRoutes';

interface Props {
  readonly title: string;
  readonly onBack?: () => void;
  readonly children: ReactNode;
  /** Stays in view above the keyboard. */
  readonly footer?: ReactNode;
  /** The children do their own scrolling. */
  readonly list?: boolean;
  readonly scrollRef?: Ref<ScrollView>;
}

export const column = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: COLUMN,
    alignSelf: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    paddingTop: SPACE.xs,
  },
});

/** A header, a scrolling column and a footer, clear of the system bars and the keyboard. */
export function Screen({ title, onBack, children, footer, list, scrollRef }: Props): JSX.Element {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView role="main" style={styles.page}>
        <View style={styles.header}>
          {onBack && (
            <Tap aria-label="Back" onPress={onBack} style={styles.back}>
              <Icon name="chevron-left" size={24} />
            </Tap>
          )}
          <Txt kind="title" heading={1} centred style={[styles.title, onBack && styles.balanced]}>
            {title}
          </Txt>
        </View>
        {list ? (
          children
        ) : (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={column.content}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={[column.content, styles.footer]}>{footer}</View>}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/** A screen that was opened from another. */
export function InnerScreen(props: Omit<Props, 'onBack'>): JSX.Element {
  const routes = useRoutes();
  return <Screen {...props} onBack={() => routes.goBack()} />;
}

const useStyles = themed((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: COLUMN,
    alignSelf: 'center',
    minHeight: 60,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  back: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: palette.faint,
  },
  title: { flex: 1 },
  balanced: { marginRight: TARGET },
  footer: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
}));
