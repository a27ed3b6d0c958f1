import { Fill, Grid, GridCell, Section, TabStrip } from '@/components/common';
import { SelectField, SwitchField } from '@/components/fields';
import { space } from '@/theme';
import { Fragment, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { customFields } from './customFields';
import { ElevationChips, ElevationList } from './ElevationFields';
import { getFieldPath, isElevationField, selectVisibleGroups, type ParamField, type ParamGroup } from './paramFields';
import type { CustomFieldProps, ParamForm } from './paramForm';
import { PARAM_GROUPS } from './paramGroups';
import { RangeStepper } from './RangeFields';

function ParamControl({ field, form, path }: CustomFieldProps & { field: ParamField }): ReactElement {
  if (field.kind === 'custom') {
    const CustomField = customFields[field.name];
    return <CustomField form={form} path={path} />;
  }
  const frameProps = { label: field.label, hint: field.hint };
  if (field.kind === 'stepper') {
    return <RangeStepper {...frameProps} range={field.range} {...form.bindParam<number>(path)} />;
  }
  if (field.kind === 'switch') return <SwitchField {...frameProps} {...form.bindParam<boolean>(path)} />;
  return <SelectField {...frameProps} options={field.getOptions(form)} {...form.bindParam<string | number>(path)} />;
}

interface GroupFieldsProps {
  group: ParamGroup;
  form: ParamForm;
  hasElevationChips: boolean;
}

function GroupFields({ group, form, hasElevationChips }: GroupFieldsProps): ReactElement {
  const firstElevationField = group.fields.find(isElevationField);
  return (
    <Grid>
      {group.fields.map((field) => {
        const path = getFieldPath(field, form.elevationIndex);
        return (
          <Fragment key={`${field.kind}/${field.target}`}>
            {hasElevationChips && field === firstElevationField && (
              <GridCell columnCount={1}>
                <ElevationChips form={form} />
              </GridCell>
            )}
            <GridCell key={path} columnCount={field.isFullWidth ? 1 : 2}>
              <ParamControl field={field} form={form} path={path} />
            </GridCell>
          </Fragment>
        );
      })}
    </Grid>
  );
}

/** Every group in one scrolling column. */
export function ParamColumn({ form }: { form: ParamForm }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
      {form.type === 'independent' && <ElevationList form={form} />}
      {selectVisibleGroups(PARAM_GROUPS, form).map((group, index) => (
        <Section key={group.title} title={group.title}>
          <GroupFields group={group} form={form} hasElevationChips={index > 0 && form.params.elevations.length > 1} />
        </Section>
      ))}
    </ScrollView>
  );
}

/** One group at a time, under a strip of tabs. */
export function ParamTabs({ form }: { form: ParamForm }): ReactElement {
  const [groupTitle, setGroupTitle] = useState(PARAM_GROUPS[0].title);
  const groups = selectVisibleGroups(PARAM_GROUPS, form);
  const group = groups.find(({ title }) => title === groupTitle) ?? groups[0];
  return (
    <Fill>
      <TabStrip
        tabs={groups.map(({ title }) => ({ value: title, label: title }))}
        value={group.title}
        onChange={setGroupTitle}
      />
      <ScrollView
        key={group.title}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.tab}
      >
        <GroupFields group={group} form={form} hasElevationChips />
      </ScrollView>
    </Fill>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.xl, padding: space.lg, paddingBottom: space.xxxl },
  tab: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
});
