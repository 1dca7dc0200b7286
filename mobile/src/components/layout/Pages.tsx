import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { corner, palette, space } from '@/constants';

import { type Action, Text, useIsCramped } from '../common';
import { usePreviousStep } from './usePreviousStep';
import { type PageBodyProps, PageFrame } from './PageFrame';
import { PushedTopBar, type PushedTopBarProps, TabTopBar } from './TopBar';

/** The root page of a tab: the mark, its title, an optional action and the way to Settings. */
export function TabPage({
  title,
  action,
  ...body
}: PageBodyProps & { title: string; action?: Action }): ReactElement {
  return <PageFrame aboveTabs bar={<TabTopBar title={title} action={action} />} {...body} />;
}

type PageProps = PageBodyProps & PushedTopBarProps;

/** A pushed page, with a back button. */
export function Page({ title, action, accessory, onBack, ...body }: PageProps): ReactElement {
  const bar = <PushedTopBar {...{ title, action, accessory, onBack }} narrow={body.narrow} />;
  return <PageFrame bar={bar} {...body} />;
}

/** A pushed page that stays a column everywhere. Its submit button goes in `footer`. */
export function FormPage(props: PageProps): ReactElement {
  return <Page narrow {...props} />;
}

interface StepPageProps extends PageBodyProps, Pick<PushedTopBarProps, 'title' | 'onBack'> {
  prompt: string;
  /** Counted from 1. */
  step: number;
  steps: number;
}

/** One question of several. `onBack` leads to the one before, from the system's back button too. */
export function StepPage({
  title,
  onBack,
  prompt,
  step,
  steps,
  children,
  ...body
}: StepPageProps): ReactElement {
  const { t } = useTranslation();
  const gutter = useIsCramped() ? space.gutter : space.stepGutter;
  const bar = <PushedTopBar narrow title={title} onBack={onBack} />;
  usePreviousStep(onBack);
  return (
    <PageFrame narrow gutter={gutter} bar={bar} {...body}>
      <View style={styles.opening}>
        <Text variant="heading" heading={2} centered aria-live="polite">
          {prompt}
        </Text>
        <View
          accessible
          role="img"
          aria-label={t('common.step', { step, steps })}
          style={[styles.track, styles.wrapped]}
        >
          {Array.from({ length: steps }, (_, index) => (
            <View key={index} style={styles.track}>
              {index > 0 && <View style={[styles.link, index < step && styles.reached]} />}
              <View style={[styles.dot, index < step && styles.reached]} />
            </View>
          ))}
        </View>
      </View>
      {children}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  opening: { alignItems: 'center', gap: space.block, paddingVertical: space.sm },
  track: { alignItems: 'center', flexDirection: 'row' },
  wrapped: { flexWrap: 'wrap', justifyContent: 'center', rowGap: space.sm },
  dot: { backgroundColor: palette.lineFirm, borderRadius: corner.round, height: 16, width: 16 },
  link: { backgroundColor: palette.lineFirm, height: 2, width: space.section },
  reached: { backgroundColor: palette.periwinkle },
});
