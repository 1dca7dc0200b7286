import { type Href, router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { measure, space } from '@/constants';

import { type Action, IconButton, Mark, PillButton, Text } from '../common';
import { useFontScale } from '../common/fontScale';
import { useColumnStyle } from './pageWidth';

/** The bar stays on screen, so it leaves large text's room to the page. */
const BAR_TEXT = { maxFontSizeMultiplier: 1.3 };

/** In a narrower window a tab's action shrinks to its icon, so that the title stays whole. */
const TITLE_AND_PILL = 370;

/** A page opened from a link has nothing behind it, and goes to `fallback`. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function TabTopBar({ title, action }: { title: string; action?: Action }): ReactElement {
  const { t } = useTranslation();
  const tight = useWindowDimensions().width / useFontScale() < TITLE_AND_PILL;
  const icon = tight ? action?.icon : undefined;
  return (
    <View style={[styles.bar, styles.tabBar, useColumnStyle()]}>
      <Mark />
      <Text {...BAR_TEXT} variant="pageTitle" heading={1} numberOfLines={1} style={styles.tabTitle}>
        {title}
      </Text>
      {action &&
        (icon ? (
          <IconButton {...action} icon={icon} color="deepBlue" />
        ) : (
          <PillButton {...BAR_TEXT} {...action} />
        ))}
      <IconButton
        icon="settings-outline"
        label={t('common.settings')}
        onPress={() => router.push('/settings')}
      />
    </View>
  );
}

export interface PushedTopBarProps {
  title: string;
  action?: Action;
  /** In place of the action's pill. */
  accessory?: ReactNode;
  onBack?: () => void;
  /** Stays a column on a wide staff screen. */
  narrow?: boolean;
}

export function PushedTopBar({
  title,
  action,
  accessory,
  onBack = goBack,
  narrow,
}: PushedTopBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.bar, useColumnStyle(narrow)]}>
      <View style={styles.edge}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
      </View>
      <Text
        {...BAR_TEXT}
        variant="cardTitle"
        heading={1}
        numberOfLines={2}
        centered
        style={styles.title}
      >
        {title}
      </Text>
      <View style={[styles.edge, styles.end, action && styles.withAction]}>
        {accessory ?? (action && <PillButton {...BAR_TEXT} {...action} />)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: space.xxs,
    minHeight: measure.topBar,
    paddingHorizontal: space.sm,
  },
  tabBar: { paddingLeft: space.gutter },
  tabTitle: { flex: 1, marginLeft: space.xs },
  // The edges share what the title leaves, which centres it.
  edge: { flexBasis: measure.target, flexGrow: 1, flexShrink: 0 },
  end: { alignItems: 'flex-end' },
  withAction: {
    flexBasis: 'auto',
    maxWidth: '45%',
    minWidth: measure.target,
    paddingRight: space.md,
  },
  title: { minWidth: 0 },
});
