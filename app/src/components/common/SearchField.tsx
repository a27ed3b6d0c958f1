import type { Action } from '@/hooks/useAction';
import { useLayout } from '@/hooks/useLayout';
import { colors, fonts, fontSizes, radii, shadows, sizes, space } from '@/theme';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChange(value: string): void;
  onFocusChange?(isFocused: boolean): void;
  onSubmit?(): void;
  autoFocus?: boolean;
  /** Gives the field a fixed width, for a wide screen's header. */
  isInHeader?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function SearchField({
  label,
  placeholder,
  value,
  onChange,
  onFocusChange,
  onSubmit,
  autoFocus,
  isInHeader,
  style,
  children,
}: SearchFieldProps): ReactElement {
  const { isDesk } = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  const changeFocus = (hasFocus: boolean): void => {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  };
  return (
    <View
      style={[
        styles.field,
        isDesk && styles.deskField,
        isInHeader && { width: isDesk ? sizes.searchField : sizes.narrowSearchField },
        style,
        isFocused && styles.focused,
      ]}
    >
      <Icon name="magnify" color={colors.secondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChange}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <Touchable aria-label="Clear search" onPress={() => onChange('')} style={styles.clear}>
          <Icon name="close-circle" color={colors.secondary} />
        </Touchable>
      )}
      {children}
    </View>
  );
}

export interface ListSearchProps extends Pick<SearchFieldProps, 'label' | 'placeholder' | 'value' | 'onChange'> {
  add?: { label: string; onPress: Action } | false;
}

/** The phone's capsule at the foot of a list: search, with a round add button. */
export function FloatingSearchBar({ add, ...searchProps }: ListSearchProps): ReactElement {
  return (
    <SearchField {...searchProps} style={styles.floating}>
      {add ? (
        <Touchable aria-label={add.label} onPress={add.onPress} style={styles.add}>
          <Icon name="plus" size={sizes.iconLarge} color={colors.card} />
        </Touchable>
      ) : null}
    </SearchField>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radii.capsule,
    borderWidth: sizes.border,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  deskField: { minHeight: sizes.pointer },
  focused: { borderColor: colors.ink },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.sm,
    paddingVertical: 0,
    fontFamily: fonts.regular,
    fontSize: fontSizes.heading,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  clear: { width: sizes.touch, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  floating: {
    minHeight: sizes.header,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    borderColor: colors.border,
    boxShadow: shadows.floating,
  },
  add: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.brand,
  },
});
