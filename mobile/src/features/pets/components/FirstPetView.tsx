import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MessageView, SpeciesAvatar } from '@/components/common';
import { corner, palette, space } from '@/constants';
import { useOwnerPractices } from '@/hooks';

/** What Home and Pets show until there is a pet. */
export function FirstPetView(): ReactElement {
  const { t } = useTranslation();
  if (useOwnerPractices().length === 0) {
    return (
      <MessageView
        icon="mail-open-outline"
        title={t('pets.unlinked.title')}
        message={t('pets.unlinked.message')}
        action={{ label: t('pets.unlinked.action'), onPress: () => router.push('/settings') }}
      />
    );
  }
  return (
    <MessageView
      picture={
        <View style={styles.trio}>
          <SpeciesAvatar species="cat" size={80} />
          <View style={styles.front}>
            <SpeciesAvatar species="dog" size={112} />
          </View>
          <SpeciesAvatar species="horse" size={80} />
        </View>
      }
      title={t('pets.first')}
      message={t('pets.firstMessage')}
      action={{ label: t('pets.add'), icon: 'add', onPress: () => router.push('/pet/new') }}
    />
  );
}

const styles = StyleSheet.create({
  trio: { alignItems: 'center', flexDirection: 'row' },
  front: {
    backgroundColor: palette.white,
    borderRadius: corner.round,
    marginHorizontal: -space.lg,
    padding: space.xxs,
    zIndex: 1,
  },
});
