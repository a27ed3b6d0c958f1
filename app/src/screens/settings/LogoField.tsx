import { Button, IconButton, Inline } from '@/components/common';
import { FieldFrame } from '@/components/fields';
import { MediaImage } from '@/components/media/MediaImage';
import type { FieldBinding } from '@/hooks/useDraftForm';
import { pickPhotoKeys } from '@/services/mediaService';
import { colors, sizes } from '@/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export function LogoField({ value, onChange, error }: FieldBinding<string | null>): ReactElement {
  const chooseLogo = async (): Promise<void> => {
    const [key] = await pickPhotoKeys('library', 1);
    if (key) onChange(key);
  };
  return (
    <FieldFrame label="Logo" error={error} hint={value ? undefined : 'Without one, documents show your initials.'}>
      <Inline>
        {value ? <MediaImage mediaKey={value} label="Company logo" fit="contain" style={styles.logo} /> : null}
        <Button
          variant="secondary"
          icon="image-outline"
          label={value ? 'Change logo' : 'Add logo'}
          onPress={chooseLogo}
        />
        {value ? (
          <IconButton
            icon="trash-can-outline"
            label="Remove logo"
            color={colors.secondary}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Inline>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  logo: { width: sizes.textArea, height: sizes.header },
});
