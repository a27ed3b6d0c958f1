import { Button, Chip, Inline } from '@/components/common';
import { PhotoStrip, TextField } from '@/components/fields';
import { CheckRow } from '@/components/fields/CheckRow';
import { pickPhotoKeys } from '@/services/mediaService';
import { space } from '@/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { FormItem } from './inspectionForm';

interface ChecklistItemRowProps {
  item: FormItem;
  hint: string;
  error: string | undefined;
  canAddPhoto: boolean;
  onChange(patch: Partial<FormItem>): void;
}

function DefectFields({ item, error, canAddPhoto, onChange }: ChecklistItemRowProps): ReactElement {
  const addPhoto = async (): Promise<void> =>
    onChange({ photoKeys: [...item.photoKeys, ...(await pickPhotoKeys('camera', 1))] });
  return (
    <>
      <TextField
        label={`${item.label}: what is wrong?`}
        hidesLabel
        placeholder="What is wrong, and where?"
        lineCount={1}
        value={item.note}
        onChange={(note) => onChange({ note })}
        error={error}
      />
      {item.photoKeys.length > 0 && (
        <PhotoStrip
          label={`${item.label}: photos`}
          hidesLabel
          value={item.photoKeys}
          maxCount={item.photoKeys.length}
          onChange={(photoKeys) => onChange({ photoKeys })}
        />
      )}
      <Inline wraps>
        <Button
          variant="secondary"
          icon="camera-outline"
          label="Add photo"
          isDisabled={!canAddPhoto}
          onPress={addPhoto}
          style={styles.photoButton}
        />
        <Chip
          label="Fixed on the spot"
          icon={item.isFixed ? 'check' : 'wrench-outline'}
          isSelected={item.isFixed}
          onPress={() => onChange({ isFixed: !item.isFixed })}
        />
      </Inline>
    </>
  );
}

export function ChecklistItemRow(props: ChecklistItemRowProps): ReactElement {
  const { item, hint, error, onChange } = props;
  return (
    <CheckRow
      label={item.label}
      hint={hint}
      verdicts={['OK', 'defect']}
      value={item.ok}
      onChange={(ok) => onChange({ ok })}
      error={item.ok === null && error}
    >
      {item.ok === false && <DefectFields {...props} />}
    </CheckRow>
  );
}

const styles = StyleSheet.create({
  photoButton: { paddingHorizontal: space.md },
});
