import { getDevice } from '@/device/current';
import type { SignaturePoint } from '@/device/types';
import { importMedia } from '@/services/mediaService';
import { colors, radii, sizes, space } from '@/theme';
import { isLegibleSignature } from '@soleboard/core/rules/signature';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Icon, Touchable } from '../common';
import { MediaImage } from '../media/MediaImage';
import { Sheet } from '../overlay/Sheet';
import { FieldFrame, fieldStyles, type FieldFrameProps } from './FieldFrame';

const PAD_ASPECT_RATIO = 2;

/** Signs in a sheet, so that a stroke can never scroll the form behind it. `onSign` receives the picture's media key. */
export function SignatureSheet({
  title,
  onSign,
  onClose,
}: {
  title: string;
  onSign(mediaKey: string): unknown;
  onClose(): void;
}): ReactElement {
  const { SignaturePad } = getDevice();
  const windowSize = useWindowDimensions();
  // Sized once, from the shorter side, so that turning the phone neither resizes nor clears the pad.
  const [width] = useState(Math.min(windowSize.width, windowSize.height, sizes.dialog) - 2 * space.lg);
  const [signature, setSignature] = useState<{ pngDataUri: string; strokes: SignaturePoint[][] } | null>(null);
  const [clearCount, setClearCount] = useState(0);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isLegible = signature !== null && isLegibleSignature(signature.strokes);

  const clearPad = (): void => {
    setSignature(null);
    setClearCount(clearCount + 1);
  };

  const submitSignature = async (): Promise<void> => {
    setIsSubmitted(true);
    if (!isLegible) return;
    await onSign(await importMedia({ uri: signature.pngDataUri, contentType: 'image/png' }));
    onClose();
  };

  return (
    <Sheet
      title={title}
      layout="fixed"
      onClose={onClose}
      actions={[
        { label: 'Clear', onPress: clearPad },
        { label: 'Use signature', onPress: submitSignature },
      ]}
    >
      <View style={styles.sheetBody}>
        <FieldFrame
          label="Sign in the box"
          error={isSubmitted && !isLegible ? 'Sign your name in the box. A dot is not enough.' : undefined}
        >
          <View style={styles.pad}>
            <SignaturePad key={clearCount} width={width} height={width / PAD_ASPECT_RATIO} onChange={setSignature} />
          </View>
        </FieldFrame>
      </View>
    </Sheet>
  );
}

/** `value` is the media key of the signature's picture. */
export function SignatureField({
  value,
  onChange,
  ...frameProps
}: FieldFrameProps & { value: string | null | undefined; onChange(mediaKey: string): void }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={frameProps.label}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.box, styles.preview, Boolean(frameProps.error) && fieldStyles.invalid]}
      >
        {value ? (
          <MediaImage mediaKey={value} label="Signature" fit="contain" style={styles.image} />
        ) : (
          <Icon name="draw-pen" size={sizes.iconLarge} color={colors.brand} />
        )}
        <AppText variant="strong" tone="brand">
          {value ? 'Sign again' : 'Tap to sign'}
        </AppText>
      </Touchable>
      {isOpen && <SignatureSheet title={frameProps.label} onSign={onChange} onClose={() => setIsOpen(false)} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  sheetBody: { alignItems: 'center', paddingBottom: space.sm },
  pad: {
    alignSelf: 'center',
    borderWidth: sizes.border,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    overflow: 'hidden',
  },
  preview: { minHeight: sizes.textArea, justifyContent: 'center', gap: space.sm, paddingHorizontal: space.md },
  image: { flex: 1, height: sizes.thumbnail },
});
