import { AppText, Button, Card, Notice, PanelColumns, Stack } from '@/components/common';
import { TextField } from '@/components/fields';
import { Screen } from '@/components/frame';
import { getDevice } from '@/device/current';
import type { ScannerFailure } from '@/device/types';
import { useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/types';
import { canvasColors, colors, radii, sizes, space } from '@/theme';
import { siteSizes } from '@/theme/site';
import { useIsFocused } from '@react-navigation/native';
import { buildTagUrl, extractTagCode, normalizeTagCode } from '@soleboard/core/site/tagCode';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

function CameraNotice({ failure, onRetry }: { failure: ScannerFailure; onRetry(): void }): ReactElement {
  const { permissionHelp, openSettings } = getDevice().scanner;
  const isDenied = failure === 'denied';
  return (
    <Notice
      tone="warning"
      icon="camera-off-outline"
      title={isDenied ? 'Soleboard is not allowed to use the camera' : 'The camera could not be started'}
      message={isDenied ? `${permissionHelp} Or type the code from the tag.` : 'Type the code from the tag instead.'}
    >
      {isDenied && openSettings && <Button variant="secondary" label="Open settings" onPress={openSettings} />}
      <Button variant="secondary" label="Try again" onPress={onRetry} />
    </Notice>
  );
}

function UnknownScanNotice({ text }: { text: string }): ReactElement {
  const { serverUrl, share } = getDevice();
  if (!text.includes('/t/')) return <Notice tone="warning" message="That QR code is not a Soleboard tag." />;
  return (
    <Notice
      tone="warning"
      title="This tag is not on one of your jobs"
      message="Its public page shows whether it is safe to use. That needs signal."
    >
      <Button
        variant="secondary"
        label="Open the public page"
        onPress={() => share.openUrl(buildTagUrl(serverUrl, extractTagCode(text)))}
      />
    </Notice>
  );
}

export function ScanTagScreen({ navigation }: ScreenProps<'ScanTag'>): ReactElement {
  const { ScannerView } = getDevice().scanner;
  const isFocused = useIsFocused();
  const scaffolds = useRecords('scaffolds');
  const idsByCode = useMemo(
    () => new Map(scaffolds.map(({ id, tagCode }) => [normalizeTagCode(tagCode), id])),
    [scaffolds],
  );
  const [failure, setFailure] = useState<ScannerFailure | null>(null);
  const [unknownScan, setUnknownScan] = useState<string | null>(null);
  const [typedCode, setTypedCode] = useState('');
  const [typedCodeError, setTypedCodeError] = useState<string>();
  // The camera reports the same code on every frame.
  const hasNavigated = useRef(false);

  /** Returns false if no scaffold on this device has the code in `text`. */
  const openScaffold = (text: string): boolean => {
    const scaffoldId = idsByCode.get(extractTagCode(text));
    if (!scaffoldId) return false;
    if (!hasNavigated.current) navigation.replace('Scaffold', { scaffoldId });
    hasNavigated.current = true;
    return true;
  };

  const handleScan = (text: string): void => {
    if (!openScaffold(text)) setUnknownScan(text);
  };

  const findTypedCode = (): void => {
    if (extractTagCode(typedCode) === '') setTypedCodeError('Type the code printed under the QR code.');
    else if (!openScaffold(typedCode)) {
      setTypedCodeError('No scaffold on your jobs has this code. Check it and try again.');
    }
  };

  return (
    <Screen title="Scan tag" onSubmit={findTypedCode}>
      <PanelColumns>
        <Stack>
          {failure ? (
            <CameraNotice failure={failure} onRetry={() => setFailure(null)} />
          ) : (
            <View style={styles.viewfinder}>
              {isFocused && <ScannerView onScan={handleScan} onFailure={setFailure} />}
              <View style={styles.target} />
              <AppText variant="strong" color={colors.card} style={styles.instruction}>
                Point at the QR code on the tag
              </AppText>
            </View>
          )}
          {unknownScan !== null && <UnknownScanNotice text={unknownScan} />}
        </Stack>
        <Card>
          <TextField
            label="Tag code"
            kind="code"
            hint="Printed under the QR code, like K7M4-9QXD."
            value={typedCode}
            onChange={setTypedCode}
            error={typedCodeError}
          />
          <Button label="Find scaffold" icon="magnify" onPress={findTypedCode} />
        </Card>
      </PanelColumns>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    height: siteSizes.viewfinder,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    borderRadius: radii.card,
    backgroundColor: canvasColors.background,
    overflow: 'hidden',
  },
  target: {
    width: siteSizes.viewfinderTarget,
    height: siteSizes.viewfinderTarget,
    borderWidth: sizes.rule,
    borderColor: colors.card,
    borderRadius: radii.sheet,
  },
  instruction: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.field,
    backgroundColor: colors.scrim,
  },
});
