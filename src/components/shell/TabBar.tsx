import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { t } from '@/i18n';
import { radius, space, themedStyles } from '@/theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type TabName = keyof typeof t.tabs;

const ICONS: Record<TabName, IconName> = { index: 'home', scan: 'radar', settings: 'settings' };
const SPRING = { damping: 18, stiffness: 180, mass: 0.4 };

function Tab({
  name,
  isActive,
  onPress,
}: {
  name: TabName;
  isActive: boolean;
  onPress(): void;
}): ReactNode {
  const styles = useStyles();
  const lift = useAnimatedStyle(() => ({
    transform: [{ translateY: withSpring(isActive ? -2 : 2, SPRING) }],
  }));
  return (
    <Touchable
      role="tab"
      aria-label={t.tabs[name]}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View style={[styles.tile, isActive && styles.active, lift]}>
        <Icon name={ICONS[name]} tone={isActive ? 'onFill' : 'muted'} size={24} />
      </Animated.View>
      <Text variant="tag" tone={isActive ? 'primary' : 'muted'} maxFontSizeMultiplier={1.3}>
        {t.tabs[name]}
      </Text>
      <View style={[styles.underline, isActive && styles.active]} />
    </Touchable>
  );
}

export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.dock, { bottom: Math.max(insets.bottom, space.md) }]}>
      <View role="tablist" style={styles.pill}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={name}
            name={name as TabName}
            isActive={index === state.index}
            onPress={() => navigateToTab(key)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dock: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 460,
    paddingHorizontal: space.md,
    borderRadius: 42,
    borderWidth: 1.5,
    borderColor: colors.rule,
    backgroundColor: colors.solid,
    boxShadow: `0 10px 16px ${colors.shadow}`,
  },
  tab: {
    flex: 1,
    borderRadius: radius.pill,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  tile: { width: 36, height: 36, borderRadius: 11, alignItems: 'center', justifyContent: 'center' },
  underline: { width: 36, height: 4, borderRadius: radius.pill },
  active: { backgroundColor: colors.primaryFill },
}));
