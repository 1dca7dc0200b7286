import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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

interface TabButtonProps extends Tab {
  active: boolean;
  atSide?: boolean;
  onPress: () => void;
}

function TabButton({ label, icon, active, atSide, onPress }: TabButtonProps): ReactElement {
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={active}
      onPress={onPress}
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
}

type BottomBarProps = BottomTabBarProps & { tabs: readonly Tab[] };

function BottomBar({ tabs, state, navigation, insets }: BottomBarProps): ReactElement {
  return (
    <View
      role="tablist"
      style={[styles.bottomBar, { paddingBottom: Math.max(insets.bottom, space.md) }]}
    >
      {tabs.map((tab) => {
        const route = state.routes.find(({ name }) => name === tab.name);
        if (!route) return null;
        const active = route === state.routes[state.index];
        const open = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!active) navigation.navigate(tab.name, route.params);
        };
        return <TabButton key={tab.name} {...tab} active={active} onPress={open} />;
      })}
    </View>
  );
}

interface SideBarProps<Each extends Tab> {
  tabs: readonly Each[];
  active: string;
  onOpen: (tab: Each) => void;
}

/** The tabs on a wide screen. It stands beside the stack, so it stays while pages are pushed. */
export function SideBar<Each extends Tab>(props: SideBarProps<Each>): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.sideBar, { paddingTop: top + space.lg }]}>
      {props.tabs.map((tab) => (
        <TabButton
          key={tab.name}
          {...tab}
          atSide
          active={tab.name === props.active}
          onPress={() => props.onOpen(tab)}
        />
      ))}
    </View>
  );
}

/** A role's tabs: at the bottom, unless the page is wide and has a `SideBar`. */
export function TabFrame({ tabs }: { tabs: readonly Tab[] }): ReactElement {
  const atSide = useIsWide();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !atSide && <BottomBar {...props} tabs={tabs} />}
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
