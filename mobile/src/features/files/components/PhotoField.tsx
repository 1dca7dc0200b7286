import type { Species } from '@vetpractice/contract/pets';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconDisc, SpeciesAvatar, Touchable } from '@/components/common';
import { FieldFrame } from '@/components/form';

import { useUploadField } from '../hooks/useUploadField';
import { photoPicker } from '../services/pickers';
import { Photo, StoredPhoto } from './StoredPhoto';
import { UploadControls } from './UploadControls';

const AVATAR = 102;
const BADGE = 34;

/** Holds a pet's `photoUrl`, or null. */
export function PhotoField({ species }: { species: Species }): ReactElement {
  const upload = useUploadField(photoPicker);
  const { file, url } = upload;
  return (
    <FieldFrame error={upload.failure}>
      {/* The buttons below do the same, so screen readers and the Tab key pass it by. */}
      <Touchable
        aria-hidden
        tabIndex={-1}
        onPress={() => upload.choose('library')}
        style={styles.avatar}
      >
        <SpeciesAvatar species={species} size={AVATAR}>
          {file ? <Photo uri={file.uri} /> : url && <StoredPhoto url={url} />}
        </SpeciesAvatar>
        <View style={styles.badge}>
          <IconDisc name="camera" size={BADGE} />
        </View>
      </Touchable>
      <UploadControls upload={upload} sources={photoPicker.sources} purpose="photo" />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  avatar: { alignSelf: 'center' },
  badge: { bottom: 0, position: 'absolute', right: 0 },
});
