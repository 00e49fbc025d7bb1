import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { space, themedStyles } from '@/theme';
import { IconButton } from './Button';
import { ConnectionBanner } from './ConnectionBanner';
import { Column, Row } from './layout';
import { RevealContext, useReveal } from './reveal';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen but Home. A tab's own screen has a larger title and no back button. */
export function Screen({ title, subtitle, actions, children }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <SafeAreaView edges={isTab ? ['top'] : ['top', 'bottom']} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <Row gap="xs" style={[styles.header, isTab && styles.tabHeader]}>
          {!isTab && <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />}
          <Column gap="none" fill>
            <Text role="heading" variant={isTab ? 'title' : 'heading'} numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" color="muted" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </Column>
          {actions ? <Row gap="none">{actions}</Row> : null}
        </Row>
        <ConnectionBanner inset />
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

/** Stays under the scrolling part, and above the keyboard. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().footer}>{children}</View>;
}

export function Body({ children, footer }: { children: ReactNode; footer?: ReactNode }): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useReveal(scroller, content);
  return (
    <>
      <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="handled">
        <View ref={content} collapsable={false} style={styles.body}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </ScrollView>
      {footer ? <Footer>{footer}</Footer> : null}
    </>
  );
}

/** Gives what stands above a list the list's own margins. */
export function Inset({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().inset}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { minHeight: 64, padding: space.sm, paddingRight: space.lg },
  tabHeader: { paddingLeft: space.lg },
  body: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  inset: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
