import { memo, type ReactElement } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import type { IconName } from '../components/icons';
import { Logo } from '../components/Logo';
import { Text } from '../components/Text';
import { makeStyles } from '../theme/theme';
import { size, space } from '../theme/tokens';
import { useHomeRoute } from './home';
import { useAppNavigation } from './routes';

const sections = {
  MyPlans: { label: 'My Plans', icon: 'mountain' },
  SignIn: { label: 'Sign in', icon: 'user' },
  Following: { label: 'Following', icon: 'follow' },
  Settings: { label: 'Settings', icon: 'settings' },
} satisfies Record<string, { label: string; icon: IconName }>;

export type Section = keyof typeof sections;

export function isSection(routeName: string): boolean {
  return routeName in sections;
}

interface BarProps {
  current: Section | undefined;
}

function SectionLinks({ current, place }: BarProps & { place: 'top' | 'bottom' }): ReactElement[] {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const home = useHomeRoute();
  const shown: Section[] =
    home === 'MyPlans' ? [home, 'Following', 'Settings'] : [home, 'Following'];

  return shown.map((name) => {
    const isCurrent = name === current;
    const tone = isCurrent ? 'accent' : 'quiet';
    return (
      <Pressable
        key={name}
        role="button"
        aria-current={isCurrent ? 'page' : undefined}
        // Phones have no aria-current.
        accessibilityState={Platform.select({ native: { selected: isCurrent } })}
        onPress={() => isCurrent || navigation.navigate(name, undefined, { pop: true })}
        style={({ pressed }) => [
          place === 'top' ? styles.topLink : styles.bottomLink,
          pressed && styles.pressed,
        ]}
        testID={`sections.${name}`}
      >
        <Icon name={sections[name].icon} tone={tone} size={place === 'top' ? 18 : 24} />
        <Text
          variant={place === 'top' ? 'strong' : 'label'}
          tone={tone}
          maxFontSizeMultiplier={1.4}
        >
          {sections[name].label}
        </Text>
      </Pressable>
    );
  });
}

export const TopSections = memo(function TopSections({ current }: BarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="navigation" style={styles.topBar}>
      <View style={styles.topContent}>
        <View style={styles.logo}>
          <Logo />
        </View>
        <SectionLinks current={current} place="top" />
      </View>
    </View>
  );
});

export const BottomSections = memo(function BottomSections({ current }: BarProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bottomBar, { paddingBottom: bottom }]}>
      <SectionLinks current={current} place="bottom" />
    </View>
  );
});

const BAR_HEIGHT = 58;

const useStyles = makeStyles((colors) => ({
  topBar: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.rule },
  topContent: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.page,
    paddingLeft: space.lg,
  },
  logo: { flex: 1 },
  topLink: {
    minHeight: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  bottomBar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  bottomLink: { flex: 1, minHeight: BAR_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  pressed: { backgroundColor: colors.sunken },
}));
