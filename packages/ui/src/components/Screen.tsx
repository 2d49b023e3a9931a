import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../hooks/useIsWide';
import { BottomSections, TopSections, type Section } from '../navigation/SectionBars';
import { useGoBack } from '../navigation/useGoBack';
import { makeStyles } from '../theme/theme';
import { size, space } from '../theme/tokens';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Heading, Text } from './Text';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Set on the three top-level screens, which show the sections and no way back. */
  section?: Section;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays under the header while the content scrolls. */
  banner?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** `false` when the content is a list that scrolls by itself. */
  scroll?: boolean;
  /** A single column on a wide screen, for forms and prose. */
  narrow?: boolean;
  children: ReactNode;
  /** The scrolling part gets `<testID>.scroll`. */
  testID?: string;
}

/** The frame of every screen: safe areas, keyboard, header, sections and page width. */
export function Screen({
  title,
  subtitle,
  section,
  actions,
  banner,
  footer,
  scroll = true,
  narrow,
  children,
  testID,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isWide = useIsWide();
  const goBack = useGoBack();
  const page = [styles.page, narrow && styles.narrow];
  const bottomSection = isWide ? undefined : section;
  const homeBarInset = bottomSection ? 0 : bottom;
  const contentInset = footer ? 0 : homeBarInset;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top, paddingRight: right, paddingLeft: left }]}
      testID={testID}
    >
      {isWide && <TopSections current={section} />}
      <View role="main" style={styles.fill}>
        <Row gap="xs" style={[page, styles.header, isWide && styles.wideHeader]}>
          {!section && (
            <View style={styles.back}>
              <IconButton icon="back" label="Back" onPress={goBack} testID="screen.back" />
            </View>
          )}
          <Stack gap="none" grow>
            <Heading
              level={1}
              variant={section || isWide ? 'title' : 'heading'}
              numberOfLines={3}
              testID="screen.title"
            >
              {title}
            </Heading>
            {subtitle !== undefined && (
              <Text variant="small" tone="quiet" numberOfLines={1} testID="screen.subtitle">
                {subtitle}
              </Text>
            )}
          </Stack>
          {actions}
        </Row>
        {banner ? (
          // It gives way on a small phone, so that it never pushes the footer off the screen.
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            style={styles.bannerFrame}
            contentContainerStyle={[page, styles.banner]}
          >
            {banner}
          </ScrollView>
        ) : null}
        {scroll ? (
          <ScrollView
            tabIndex={0}
            style={styles.fill}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              page,
              styles.content,
              { paddingBottom: space.xl + contentInset },
            ]}
            testID={testID && `${testID}.scroll`}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[page, styles.content, styles.fill, { paddingBottom: contentInset }]}>
            {children}
          </View>
        )}
        {footer ? (
          <View style={[styles.footer, { paddingBottom: Math.max(space.md, homeBarInset) }]}>
            <Stack gap="sm" style={page}>
              {footer}
            </Stack>
          </View>
        ) : null}
      </View>
      {bottomSection && <BottomSections current={bottomSection} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  page: { width: '100%', maxWidth: size.page, alignSelf: 'center', paddingHorizontal: space.lg },
  narrow: { maxWidth: size.narrowPage },
  header: { minHeight: size.target + space.lg, paddingVertical: space.sm },
  wideHeader: { paddingVertical: space.lg, gap: space.sm },
  bannerFrame: { flexGrow: 0 },
  banner: { gap: space.xs, paddingBottom: space.xs },
  back: { marginLeft: -space.md },
  content: { gap: space.lg, paddingTop: space.xs },
  footer: {
    paddingTop: space.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
}));
