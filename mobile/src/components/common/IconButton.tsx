import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { corner, type Hue, measure } from '@/constants';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  color?: Hue;
}

/** An icon alone; its `label` is read out. */
export function IconButton({
  icon,
  label,
  color,
  onPress,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.target}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    borderRadius: corner.round,
    height: measure.target,
    justifyContent: 'center',
    width: measure.target,
  },
});
