import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { copyQuery, photoCopyName } from '../services/keptFiles';

export function Photo({ uri }: { uri: string }): ReactElement {
  return <Image aria-hidden testID="photo" source={{ uri }} style={styles.photo} />;
}

/** Fills its parent with a pet's photo, once that is on the device. */
export function StoredPhoto({ url }: { url: string }): ReactElement | null {
  const { data: uri } = useQuery(copyQuery(photoCopyName(url), url));
  return uri ? <Photo uri={uri} /> : null;
}

const styles = StyleSheet.create({
  photo: { height: '100%', width: '100%' },
});
