import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { measure, space, type Tone } from '@/constants';

import { Button, type ButtonProps } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

export interface MessageViewProps {
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon's disc. */
  picture?: ReactNode;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** Fills a page or list that is empty, has failed or has a result to announce. */
export function MessageView({
  icon,
  tone = 'warm',
  picture,
  title,
  message,
  action,
}: MessageViewProps): ReactElement {
  return (
    <View style={styles.centre}>
      {picture ?? (icon && <IconDisc name={icon} tone={tone} size={72} />)}
      <View style={styles.words}>
        <Text variant="pageTitle" heading={2} centered>
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="grey" centered>
            {message}
          </Text>
        )}
      </View>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

export function WaitView(): ReactElement {
  return (
    <View style={styles.centre}>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    alignItems: 'center',
    flexGrow: 1,
    gap: space.block,
    justifyContent: 'center',
    paddingVertical: space.air,
  },
  words: { gap: space.xxs, maxWidth: measure.dialog, width: '100%' },
  action: { marginTop: space.sm, maxWidth: '100%', minWidth: 220 },
});
