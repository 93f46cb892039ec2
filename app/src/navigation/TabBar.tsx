import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Activity from 'lucide-react-native/icons/activity';
import Bookmark from 'lucide-react-native/icons/bookmark';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { Touchable } from '../components/controls/Touchable';
import { Icon } from '../components/display/Icon';
import { Text } from '../components/display/Text';
import { triggerHaptic } from '../platform/haptics';
import { radii, spacing } from '../theme/metrics';
import { springs } from '../theme/motion';
import { useColors } from '../theme/theme-context';

const TABS = [
  { name: 'Home', label: 'Home', icon: Activity },
  { name: 'Saved', label: 'Saved', icon: Bookmark },
  { name: 'CaseStudies', label: 'Case Studies', icon: History },
] as const;

const INDICATOR_HEIGHT = 30;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const selectedIndex = state.index;
  const indicatorIndex = useDerivedValue(() => withSpring(selectedIndex, springs.selection));
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${indicatorIndex.get() * 100}%` as const }],
  }));

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderTopColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <Animated.View style={[styles.indicatorFrame, indicatorStyle]}>
        <View style={[styles.indicator, { backgroundColor: colors.tint.accent }]} />
      </Animated.View>
      {TABS.map(({ name, label, icon }, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => {
              triggerHaptic('selection');
              navigation.emit({
                type: 'tabPress',
                target: state.routes[index]?.key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}
            style={styles.tab}
          >
            <View style={styles.icon}>
              <Icon icon={icon} color={color} size={22} strokeWidth={isSelected ? 2.2 : 1.75} />
            </View>
            <Text variant="micro" color={color} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  icon: { height: INDICATOR_HEIGHT, justifyContent: 'center' },
  indicatorFrame: {
    position: 'absolute',
    top: spacing.sm,
    left: 0,
    width: `${100 / TABS.length}%`,
    alignItems: 'center',
  },
  indicator: { width: 58, height: INDICATOR_HEIGHT, borderRadius: radii.pill },
});
