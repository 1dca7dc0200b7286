import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, measure, palette, space } from '@/constants';

import { Icon, type IconName, Text, Touchable } from '../common';
import { useIsWide } from './pageWidth';

type HasOutline<Name> = Name extends `${infer Filled extends IconName}-outline` ? Filled : never;

export interface Tab {
  /** Its route's file name. */
  name: string;
  label: string;
  /** Filled while the tab is active, an outline otherwise. */
  icon: HasOutline<IconName>;
}

interface TabBarProps extends BottomTabBarProps {
  tabs: readonly Tab[];
  atSide: boolean;
}

function TabBar({ tabs, atSide, state, navigation, insets }: TabBarProps): ReactElement {
  return (
    <View
      role="tablist"
      style={
        atSide
          ? [styles.sideBar, { paddingTop: insets.top + space.lg }]
          : [styles.bottomBar, { paddingBottom: Math.max(insets.bottom, space.md) }]
      }
    >
      {tabs.map(({ name, label, icon }) => {
        const route = state.routes.find((candidate) => candidate.name === name);
        if (!route) return null;
        const active = route === state.routes[state.index];
        const open = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!active) navigation.navigate(name, route.params);
        };
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={active}
            onPress={open}
            style={atSide ? [styles.sideTab, active && styles.active] : styles.bottomTab}
          >
            <View style={[styles.tile, active && styles.active]}>
              <Icon
                name={active ? icon : `${icon}-outline`}
                size={24}
                color={active ? 'deepBlue' : 'grey'}
              />
            </View>
            <Text
              variant={atSide ? 'rowTitle' : active ? 'tag' : 'caption'}
              color={active ? 'ink' : 'grey'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** A role's tabs: at the bottom, or at the side for `WidePages` on a wide screen. */
export function TabFrame({ tabs }: { tabs: readonly Tab[] }): ReactElement {
  const atSide = useIsWide();
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: atSide ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} atSide={atSide} />}
    >
      {tabs.map(({ name, label }) => (
        <Tabs.Screen key={name} name={name} options={{ title: label }} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bottomBar: {
    backgroundColor: palette.white,
    flexDirection: 'row',
    justifyContent: 'center',
    minHeight: measure.tabBar,
    paddingHorizontal: space.xxs,
    paddingTop: space.sm,
  },
  bottomTab: { alignItems: 'center', flexGrow: 1, flexShrink: 1, gap: space.hair, maxWidth: 120 },
  sideBar: {
    backgroundColor: palette.white,
    borderRightColor: palette.lineFaint,
    borderRightWidth: 1,
    gap: space.xxs,
    paddingHorizontal: space.lg,
    width: measure.sideBar,
  },
  sideTab: {
    alignItems: 'center',
    borderRadius: corner.group,
    flexDirection: 'row',
    padding: space.xxs,
  },
  tile: {
    alignItems: 'center',
    borderRadius: corner.group,
    height: measure.target,
    justifyContent: 'center',
    width: 56,
  },
  active: { backgroundColor: palette.cream },
});
