import { colors, space } from '@/theme';
import { buildSearchText, createSearchMatcher } from '@soleboard/core/rules/search';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText, Fill, Icon, ListRow, SearchField, Touchable } from '../common';
import type { ScreenAction } from '../frame/ActionButtons';
import { Sheet } from '../overlay/Sheet';
import type { ChoiceFieldProps, Option } from './ChoiceField';
import { FieldFrame, fieldStyles } from './FieldFrame';

const SEARCHABLE_OPTION_COUNT = 9;

interface PickerSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value | null;
  onSelect(value: Value): unknown;
  onClose(): void;
  actions?: readonly ScreenAction[];
}

/** A list to choose from, searchable when it is long. It closes itself on selection. */
export function PickerSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
  actions,
}: PickerSheetProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  const matches = query
    ? options.filter((option) => matchesQuery(buildSearchText([option.label, option.hint])))
    : options;
  const selectOption = (option: Option<Value>): unknown => {
    onClose();
    return onSelect(option.value);
  };
  return (
    <Sheet title={title} layout="fixed" onClose={onClose} actions={actions}>
      {options.length >= SEARCHABLE_OPTION_COUNT && (
        <SearchField label="Search" placeholder="Search" value={query} onChange={setQuery} style={styles.search} />
      )}
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        style={styles.list}
        ListEmptyComponent={
          <AppText variant="small" style={styles.empty}>
            {query ? 'Nothing matches that.' : 'There is nothing to choose yet.'}
          </AppText>
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            subtitle={item.hint}
            icon={item.icon}
            trailing={item.value === value && <Icon name="check" color={colors.brand} />}
            onPress={() => selectOption(item)}
          />
        )}
      />
    </Sheet>
  );
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...frameProps
}: ChoiceFieldProps<Value> & { placeholder?: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  const text = selected?.label ?? placeholder;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.box, fieldStyles.padded, Boolean(frameProps.error) && fieldStyles.invalid]}
      >
        <Fill>
          <AppText variant={selected ? 'strong' : 'body'} tone={selected ? undefined : 'neutral'} numberOfLines={1}>
            {text}
          </AppText>
        </Fill>
        <Icon name="chevron-down" color={colors.secondary} />
      </Touchable>
      {isOpen && (
        <PickerSheet
          title={frameProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginBottom: space.sm },
  list: { flexGrow: 0, marginBottom: space.sm },
  empty: { padding: space.lg },
});
