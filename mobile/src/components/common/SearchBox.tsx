import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { corner, measure, palette, space, typeScale } from '@/constants';

import { atFontScale } from './fontScale';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchBoxProps {
  label: string;
  /** The label, unless given. */
  placeholder?: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({
  label,
  placeholder = label,
  value,
  onChange,
  autoFocus,
}: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused]}>
      <Icon name="search-outline" color="grey" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={palette.grey}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={atFontScale(styles.input)}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="grey"
          label={t('common.clearText')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    backgroundColor: palette.white,
    borderColor: palette.lineField,
    borderRadius: corner.round,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.sm,
    paddingLeft: space.block,
    paddingRight: space.xxs,
  },
  focused: { borderColor: palette.deepBlue, boxShadow: `0 0 0 1px ${palette.deepBlue}` },
  input: {
    ...typeScale.input,
    color: palette.ink,
    flex: 1,
    minHeight: measure.segments,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
