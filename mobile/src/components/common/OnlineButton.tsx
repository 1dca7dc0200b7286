import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useOnline } from '@/hooks/useOnline';
import { requireOnline } from '@/hooks/useWrite';

import { Button, type ButtonProps } from './Button';

/** Offline it is disabled, and a tap on it says why. */
export function OnlineButton({ disabled, style, ...button }: ButtonProps): ReactElement {
  const online = useOnline();
  return (
    <View style={style}>
      <Button {...button} disabled={disabled || !online} />
      {/* Above the button, because a browser drops every click on a disabled one. */}
      {!online && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={requireOnline}
        />
      )}
    </View>
  );
}
