import { AppText, Chip, Fill, Icon, IconButton, Inline, RowCard, Section, Touchable } from '@/components/common';
import { TextField } from '@/components/fields';
import { colors, sizes, space } from '@/theme';
import { formatCount, joinParts } from '@soleboard/core/rules/text';
import { formatMetres } from '@soleboard/core/scaffold/format';
import { RANGES } from '@soleboard/core/scaffold/options';
import { truncate } from 'lodash-es';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { addElevation, getElevationName, removeElevation } from './paramEdits';
import type { CustomFieldProps, ParamForm } from './paramForm';

const MAX_CHIP_LENGTH = 16;

function canAddElevation({ params }: ParamForm): boolean {
  return params.elevations.length < RANGES.elevationCount.max;
}

function addAndSelectElevation({ params, changeParams, selectElevation }: ParamForm): void {
  changeParams(addElevation(params));
  selectElevation(params.elevations.length);
}

function describeElevation({ params, model }: ParamForm, index: number): string {
  const face = model.layout.faces[index];
  const length = face?.wall?.length ?? params.elevations[index].length;
  return joinParts([
    formatMetres(length),
    face && formatCount(face.bayLengths.length, 'bay'),
    face && formatCount(face.levels.length, 'lift'),
  ]);
}

/** Chooses the elevation to edit, in one scrolling row. */
export function ElevationChips({ form }: { form: ParamForm }): ReactElement {
  const { elevationIndex } = form;
  const scrollView = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Record<number, number>>({});
  const selectedOffset = offsets[elevationIndex] ?? 0;
  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(0, selectedOffset - sizes.fieldColumn) });
  }, [selectedOffset]);

  return (
    <Inline gap="xs">
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="radiogroup" aria-label="Elevations" style={styles.chips}>
          {form.params.elevations.map((_elevation, index) => (
            <View
              key={index}
              onLayout={({ nativeEvent: { layout } }) => setOffsets((known) => ({ ...known, [index]: layout.x }))}
            >
              <Chip
                role="radio"
                label={truncate(getElevationName(form.params, index), { length: MAX_CHIP_LENGTH, omission: '…' })}
                isSelected={index === elevationIndex}
                onPress={() => form.selectElevation(index)}
              />
            </View>
          ))}
        </View>
      </ScrollView>
      {canAddElevation(form) && (
        <IconButton
          icon="plus-circle-outline"
          label="Add an elevation"
          color={colors.brand}
          onPress={() => addAndSelectElevation(form)}
        />
      )}
    </Inline>
  );
}

/** Chooses the elevation to edit, as a list with each one's size. */
export function ElevationList({ form }: { form: ParamForm }): ReactElement {
  const addLink = { label: 'Add', accessibilityLabel: 'Add an elevation', onPress: () => addAndSelectElevation(form) };
  return (
    <Section title="Elevations" link={canAddElevation(form) && addLink}>
      <View role="radiogroup" aria-label="Elevations">
        <RowCard>
          {form.params.elevations.map((_elevation, index) => {
            const name = getElevationName(form.params, index);
            const isSelected = index === form.elevationIndex;
            return (
              <Touchable
                key={index}
                role="radio"
                aria-label={name}
                aria-checked={isSelected}
                onPress={() => form.selectElevation(index)}
                style={[styles.row, isSelected && styles.selectedRow]}
              >
                <Fill>
                  <AppText variant="strong" numberOfLines={1}>
                    {name}
                  </AppText>
                  <AppText variant="small">{describeElevation(form, index)}</AppText>
                </Fill>
                <Icon
                  name={isSelected ? 'pencil-outline' : 'chevron-right'}
                  color={isSelected ? colors.brand : colors.secondary}
                />
              </Touchable>
            );
          })}
        </RowCard>
      </View>
    </Section>
  );
}

export function ElevationNameField({ form, path }: CustomFieldProps): ReactElement {
  const { params, elevationIndex } = form;
  const { value, error, onChange } = form.bindParam<string>(path);
  // Saving trims the name, which must not remove a space that has just been typed.
  const [typedText, setTypedText] = useState('');
  const changeName = (text: string): void => {
    setTypedText(text);
    onChange(text.trim());
  };
  return (
    <Inline gap="xs" style={styles.nameRow}>
      <Fill>
        <TextField
          label="Elevation name"
          value={typedText.trim() === value ? typedText : value}
          error={error}
          onChange={changeName}
        />
      </Fill>
      {params.elevations.length > 1 && (
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${getElevationName(params, elevationIndex)}`}
          color={colors.brand}
          onPress={() => form.changeParams(removeElevation(params, elevationIndex))}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: space.sm },
  row: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  selectedRow: { backgroundColor: colors.brandWash },
  nameRow: { alignItems: 'flex-end' },
});
