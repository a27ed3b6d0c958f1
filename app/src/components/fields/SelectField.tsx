import { useAction, type Action } from '@/hooks/useAction';
import { useLayout } from '@/hooks/useLayout';
import { waitForDismissal } from '@/stores/overlayStore';
import { colors, hoverColors, space } from '@/theme';
import { buildSearchText, createSearchMatcher } from '@soleboard/core/rules/search';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText, Fill, Icon, ListRow, SearchField, Touchable } from '../common';
import type { ScreenAction } from '../frame/ActionButtons';
import { Sheet } from '../overlay/Sheet';
import type { ChoiceFieldProps, Option } from './ChoiceField';
import { FieldFrame, fieldStyles } from './FieldFrame';

const SEARCHABLE_OPTION_COUNT = 9;

export interface AddOptionAction {
  label: string;
  onPress: Action;
}

interface PickerSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value | null;
  onSelect(value: Value): unknown;
  onClose(): void;
  /** Creates an option that the list lacks. */
  addAction?: AddOptionAction | false;
}

function OptionDivider(): ReactElement {
  return <Divider bold horizontalInset />;
}

/** A list to choose from, searchable when it is long. It closes itself on selection. */
export function PickerSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
  addAction,
}: PickerSheetProps<Value>): ReactElement {
  const { isDesk } = useLayout();
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  const matches = query
    ? options.filter((option) => matchesQuery(buildSearchText([option.label, option.hint])))
    : options;
  const selectOption = (option: Option<Value>): unknown => {
    onClose();
    return onSelect(option.value);
  };
  const { run: selectOnlyMatch } = useAction(() => matches.length === 1 && selectOption(matches[0]));
  const addButton: ScreenAction = addAction && {
    label: addAction.label,
    icon: 'plus',
    variant: options.length === 0 ? 'primary' : 'secondary',
    onPress: async () => {
      onClose();
      await waitForDismissal();
      await addAction.onPress();
    },
  };
  return (
    <Sheet title={title} layout="fixed" onClose={onClose} actions={[addButton]}>
      {options.length >= SEARCHABLE_OPTION_COUNT && (
        <SearchField
          label="Search"
          placeholder="Search"
          value={query}
          onChange={setQuery}
          onSubmit={selectOnlyMatch}
          autoFocus={isDesk}
          style={styles.search}
        />
      )}
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        style={styles.list}
        ItemSeparatorComponent={OptionDivider}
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

interface SelectFieldProps<Value> extends ChoiceFieldProps<Value>, Pick<PickerSheetProps<Value>, 'addAction'> {
  placeholder?: string;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  addAction,
  ...frameProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  const text = selected?.label ?? placeholder;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        hoverColor={hoverColors.plain}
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
          addAction={addAction}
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
