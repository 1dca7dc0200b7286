import { type ReactElement, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Hue } from '@/constants';

import { ButtonFrame, type ButtonVariant } from './gluestack';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
  /** For screen readers, where the label alone would not say which thing it acts on. */
  accessibilityLabel?: string;
}

export interface ButtonProps extends Action {
  variant?: ButtonVariant;
  /** 44 high, for use inside cards and rows. */
  compact?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_HUES: Record<ButtonVariant, Hue> = {
  primary: 'ink',
  secondary: 'deepBlue',
  outline: 'ink',
  danger: 'white',
  quiet: 'deepBlue',
  quietDanger: 'bad',
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  compact = false,
  busy = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const [active, setActive] = useState(false);
  const color = LABEL_HUES[variant];
  return (
    <ButtonFrame
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      onPressIn={() => setActive(true)}
      onPressOut={() => setActive(false)}
      variant={variant}
      size={compact ? 'compact' : 'regular'}
      states={{ active, disabled }}
      style={style}
    >
      {busy ? (
        <Spinner color={color} />
      ) : (
        <>
          {icon && <Icon name={icon} color={color} />}
          <Text variant="rowTitle" color={color} centered>
            {label}
          </Text>
        </>
      )}
    </ButtonFrame>
  );
}
