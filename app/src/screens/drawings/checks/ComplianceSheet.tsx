import { Grid, GridCell, Section } from '@/components/common';
import { ChoiceField, DraftNotice, MultiChoiceField, SelectField, TextField } from '@/components/fields';
import { AttachmentField } from '@/components/fields/AttachmentField';
import { Sheet } from '@/components/frame';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useLayout } from '@/hooks/useLayout';
import {
  listDesignCovers,
  OPTION_LABELS,
  RANGES,
  type ScaffoldSystem,
  type ScaffoldType,
} from '@soleboard/core/scaffold/options';
import { complianceSchema, type Compliance } from '@soleboard/core/scaffold/params';
import { pick } from 'lodash-es';
import type { ReactElement } from 'react';
import { listOptions } from '../params/paramFields';
import { OptionalRangeField } from '../params/RangeFields';

const EMPTY_COMPLIANCE: Compliance = { ...complianceSchema.omit({ reference: true }).parse({}), reference: '' };
const NOT_STATED = { value: null, label: 'Not stated' };

const LIMIT_FIELDS = [
  { name: 'maxHeight', label: 'Height', range: RANGES.height },
  { name: 'maxBaseRatio', label: 'Height ÷ base', range: RANGES.baseRatio },
  { name: 'maxBayLength', label: 'Bay length', range: RANGES.bayLength },
  { name: 'maxDutyClass', label: 'Duty class', range: RANGES.dutyClass },
  { name: 'maxLiftHeight', label: 'Lift height', range: RANGES.liftHeight },
  { name: 'maxFirstLiftHeight', label: 'First lift height', range: RANGES.liftHeight },
  { name: 'maxMainBoards', label: 'Main boards', range: RANGES.mainBoards },
  { name: 'maxInsideBoards', label: 'Inside boards', range: RANGES.insideBoards },
  { name: 'maxBoardedLifts', label: 'Boarded lifts', range: RANGES.lifts },
  { name: 'maxLoadedLifts', label: 'Loaded lifts', range: RANGES.loadedLifts },
  { name: 'maxTieSpacingUp', label: 'Tie spacing, up', range: RANGES.tieSpacing },
  { name: 'maxTieSpacingAlong', label: 'Tie spacing, along', range: RANGES.tieSpacing },
] as const;

interface ComplianceSheetProps {
  drawingId: string;
  type: ScaffoldType;
  system: ScaffoldSystem;
  compliance: Compliance | null;
  onChange(compliance: Compliance | null): void;
  onClose(): void;
}

/** Enters the limits of a compliance sheet or an engineer's design, which the drawing is then checked against. */
export function ComplianceSheet({
  drawingId,
  type,
  system,
  compliance,
  onChange,
  onClose,
}: ComplianceSheetProps): ReactElement {
  const { isWide } = useLayout();
  const form = useDraftForm<Compliance>({
    schema: complianceSchema,
    initialValues: compliance ?? EMPTY_COMPLIANCE,
    draftKey: `drawingCompliance/${drawingId}`,
  });
  const saveCompliance = (values: Compliance | null): void => {
    onChange(values);
    onClose();
  };
  const removeCompliance = (): void => {
    form.discardDraft();
    saveCompliance(null);
  };

  return (
    <Sheet
      title="Compliance sheet or design"
      isLarge
      onClose={onClose}
      actions={[
        compliance && { label: 'Remove', onPress: removeCompliance },
        { label: 'Check against it', onPress: form.createSubmit(saveCompliance) },
      ]}
    >
      <DraftNotice form={form} />
      <ChoiceField
        label="What you have"
        options={listOptions(OPTION_LABELS.complianceKind)}
        {...form.bindField('kind')}
      />
      <TextField label="Reference" {...form.bindField('reference')} />
      <AttachmentField
        label="Copy to keep with the drawing"
        keyField={form.bindField('fileKey')}
        typeField={form.bindField('fileType')}
      />
      <Section title="The most it allows" hint="Copy the limits it states. One left blank keeps the usual limit.">
        <Grid>
          {LIMIT_FIELDS.map(({ name, label, range }) => (
            <GridCell key={name} columnCount={isWide ? 4 : 2}>
              <OptionalRangeField label={label} range={range} {...form.bindField(name)} />
            </GridCell>
          ))}
          <GridCell columnCount={isWide ? 2 : 1}>
            <SelectField
              label="Heaviest cladding"
              options={[NOT_STATED, ...listOptions(OPTION_LABELS.cladding)]}
              {...form.bindField('cladding')}
            />
          </GridCell>
          <GridCell columnCount={isWide ? 2 : 1}>
            <SelectField
              label="For use"
              options={[NOT_STATED, ...listOptions(OPTION_LABELS.location)]}
              {...form.bindField('location')}
            />
          </GridCell>
        </Grid>
      </Section>
      <Section title="Wind and loads" hint="These are printed on the drawing as you enter them, and never as a pass.">
        <Grid>
          <GridCell columnCount={isWide ? 2 : 1}>
            <TextField label="Wind exposure" {...form.bindField('windExposure')} />
          </GridCell>
          <GridCell columnCount={isWide ? 4 : 2}>
            <OptionalRangeField label="Tie duty" range={RANGES.force} {...form.bindField('tieDuty')} />
          </GridCell>
          <GridCell columnCount={isWide ? 4 : 2}>
            <OptionalRangeField label="Leg load" range={RANGES.force} {...form.bindField('legLoad')} />
          </GridCell>
        </Grid>
      </Section>
      {form.values.kind === 'design' && (
        <MultiChoiceField
          label="The design also covers"
          options={listOptions(pick(OPTION_LABELS.designCovers, listDesignCovers(type, system)))}
          {...form.bindField('designCovers')}
        />
      )}
    </Sheet>
  );
}
