// Gluestack's index and default config weigh three times what these deep imports do, and the
// wrappers around its styled roots would bring all of react-aria.
import { StyledProvider } from '@gluestack-style/react';
import Pressable from '@gluestack-ui/themed/build/components/Pressable/styled-components/Root';
import { Root as Spinner } from '@gluestack-ui/themed/build/components/Spinner/styled-components';
import { Root as Switch } from '@gluestack-ui/themed/build/components/Switch/styled-components';
import type { ComponentType, ReactNode } from 'react';
import type { ActivityIndicatorProps, PressableProps, SwitchProps } from 'react-native';

import { corner, fade, measure, palette, space } from '@/constants';

export type ButtonVariant =
  'primary' | 'secondary' | 'outline' | 'danger' | 'quiet' | 'quietDanger';

const buttonGrounds: Record<ButtonVariant, object> = {
  primary: { backgroundColor: '$periwinkle' },
  secondary: { backgroundColor: '$wash' },
  outline: { backgroundColor: '$white', borderColor: '$lineFirm', borderWidth: 1 },
  danger: { backgroundColor: '$bad' },
  quiet: {},
  quietDanger: {},
};

export const gluestackConfig = {
  aliases: {},
  tokens: { colors: palette, space, radii: corner },
  components: {
    Pressable: {
      theme: {
        alignItems: 'center',
        flexDirection: 'row',
        justifyContent: 'center',
        gap: '$sm',
        maxWidth: '100%',
        paddingHorizontal: '$block',
        paddingVertical: '$xs',
        variants: {
          variant: buttonGrounds,
          size: {
            regular: { minHeight: measure.button, borderRadius: '$card' },
            compact: { minHeight: measure.target, borderRadius: '$field' },
          },
        },
        ':active': { opacity: fade.pressed },
        ':disabled': { opacity: fade.disabled },
      },
    },
  },
};

interface ButtonFrameProps extends PressableProps {
  variant: ButtonVariant;
  size: 'regular' | 'compact';
  states: { active: boolean; disabled: boolean };
}

// Gluestack's own prop types know only its default config, and are slow to check.
export const ThemeProvider = StyledProvider as unknown as ComponentType<{
  config: typeof gluestackConfig;
  children: ReactNode;
}>;
export const ButtonFrame = Pressable as unknown as ComponentType<ButtonFrameProps>;
export const SpinnerBase = Spinner as unknown as ComponentType<ActivityIndicatorProps>;
export const SwitchBase = Switch as unknown as ComponentType<
  SwitchProps & { activeThumbColor?: string }
>;
