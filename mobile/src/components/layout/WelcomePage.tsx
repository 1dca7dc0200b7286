import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { corner, measure, palette, space } from '@/constants';

import { Mark, Text, useIsCramped } from '../common';

interface WelcomePageProps {
  title: string;
  message?: string;
  children: ReactNode;
}

/** The frame of every page before sign-in. */
export function WelcomePage({ title, message, children }: WelcomePageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useIsCramped() ? space.gutter : space.stepGutter;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.field}>
      <View style={[styles.disc, styles.blueDisc]} />
      <View style={[styles.disc, styles.creamDisc]} />
      <View style={[styles.disc, styles.blushDisc]} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, { paddingTop: insets.top }]}
      >
        <View style={styles.stage}>
          <View style={styles.tile}>
            <Mark size={72} />
          </View>
        </View>
        <View
          style={[styles.panel, { paddingHorizontal, paddingBottom: insets.bottom + space.air }]}
        >
          <View style={styles.words}>
            <Text variant="heading" heading={1}>
              {title}
            </Text>
            {Boolean(message) && <Text color="grey">{message}</Text>}
          </View>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  field: { backgroundColor: palette.fill, flex: 1, overflow: 'hidden' },
  disc: { borderRadius: corner.round, position: 'absolute' },
  blueDisc: {
    backgroundColor: palette.periwinkle,
    height: 300,
    left: -110,
    opacity: 0.4,
    top: -90,
    width: 300,
  },
  creamDisc: {
    backgroundColor: palette.attentionGround,
    height: 240,
    right: -130,
    top: 70,
    width: 240,
  },
  blushDisc: { backgroundColor: palette.blush, height: 220, left: -90, top: '42%', width: 220 },
  column: { alignSelf: 'center', flexGrow: 1, maxWidth: measure.column, width: '100%' },
  stage: { alignItems: 'center', flexGrow: 1, justifyContent: 'center', padding: space.air },
  tile: {
    backgroundColor: palette.cream,
    borderColor: palette.white,
    borderRadius: corner.panel,
    borderWidth: 4,
    padding: space.gutter,
  },
  panel: {
    backgroundColor: palette.white,
    borderTopLeftRadius: corner.panel,
    borderTopRightRadius: corner.panel,
    gap: space.block,
    padding: space.stepGutter,
  },
  words: { gap: space.xxs },
});
