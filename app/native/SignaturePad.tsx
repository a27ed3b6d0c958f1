import type { SignaturePadProps, SignaturePoint } from '@/device/types';
import { colors } from '@/theme';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

const WEB_STYLE = `
  html, body { height: 100%; }
  .m-signature-pad, .m-signature-pad--body { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({ width, height, onChange }: SignaturePadProps): ReactElement {
  const canvas = useRef<SignatureViewRef>(null);
  const strokes = useRef<SignaturePoint[][]>([]);

  // The page answers in order: `onGetData`, then `onOK`.
  const readSignature = (): void => {
    canvas.current?.getData();
    canvas.current?.readSignature();
  };

  const storeStrokes = (json: string): void => {
    const groups: { points: SignaturePoint[] }[] = JSON.parse(json);
    strokes.current = groups.map((group) => group.points);
  };

  return (
    <View style={{ width, height }} accessibilityLabel="Signature pad">
      <SignatureCanvas
        ref={canvas}
        webStyle={WEB_STYLE}
        penColor={colors.ink}
        minWidth={1}
        onEnd={readSignature}
        onGetData={storeStrokes}
        onOK={(pngDataUri) => onChange({ pngDataUri, strokes: strokes.current })}
      />
    </View>
  );
}
