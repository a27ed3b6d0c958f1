import { AppText, Button } from '@/components/common';
import { getDevice } from '@/device/current';
import type { EmbeddedPageHandle } from '@/device/types';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { canvasColors, colors, space } from '@/theme';
import { buildScene } from '@soleboard/viewer/buildScene';
import { CAMERA_PRESETS, type ViewerCommand, type ViewerEvent } from '@soleboard/viewer/protocol';
import { upperFirst } from 'lodash-es';
import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CanvasButton, CanvasPager, ControlRow } from './CanvasControls';
import type { CanvasViewProps } from './FlatView';
import { findNearestFaceIndex } from './nearestFace';

const READY_TIMEOUT_MS = 30_000;
const PRESET_LABELS = CAMERA_PRESETS.map((preset) => upperFirst(preset));

type PageStatus = 'loading' | 'ready' | 'failed';

async function loadPageHtml(): Promise<string> {
  return (await import('@soleboard/viewer/generated/embeddedPage')).EMBEDDED_PAGE_HTML;
}

function sendCommand(page: RefObject<EmbeddedPageHandle | null>, command: ViewerCommand): void {
  page.current?.postMessage(JSON.stringify(command));
}

/** The 3D designer. While `isVisible` is false the page keeps its camera and receives no scenes. */
export function OrbitView({
  model,
  onSelectFace,
  cornerControl,
  isVisible,
}: CanvasViewProps & { isVisible: boolean }): ReactElement {
  const { EmbeddedPage } = getDevice();
  const page = useRef<EmbeddedPageHandle>(null);
  const html = useAsyncValue('page', loadPageHtml);
  const [pageStatus, setPageStatus] = useState<PageStatus>('loading');
  const [presetIndex, setPresetIndex] = useState(0);
  const status = html.error ? 'failed' : pageStatus;
  const isInteractive = isVisible && status === 'ready';

  useEffect(() => {
    if (!isInteractive) return;
    const failures = model.checks.filter((check) => !check.pass);
    sendCommand(page, { type: 'setScene', scene: buildScene(model, failures) });
  }, [model, isInteractive]);

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(() => setPageStatus('failed'), READY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  const receiveMessage = (message: string): void => {
    const event = JSON.parse(message) as ViewerEvent;
    if (event.type === 'tapped') {
      onSelectFace(findNearestFaceIndex(model.layout.faces, { x: event.point[0], y: event.point[1] }));
    } else setPageStatus(event.type);
  };
  const showPreset = (index: number): void => {
    setPresetIndex(index);
    sendCommand(page, { type: 'setCamera', preset: CAMERA_PRESETS[index] });
  };
  const reloadPage = (): void => {
    html.reload();
    setPresetIndex(0);
    setPageStatus('loading');
  };

  return (
    <View aria-hidden={!isVisible} style={StyleSheet.absoluteFill}>
      {html.value !== undefined && status !== 'failed' && (
        <EmbeddedPage
          ref={page}
          title="3D scaffold"
          html={html.value}
          onMessage={receiveMessage}
          onError={() => setPageStatus('failed')}
        />
      )}
      {isVisible && status === 'loading' && (
        <View style={styles.notice}>
          <ActivityIndicator color={canvasColors.label} aria-label="Loading the 3D view" />
        </View>
      )}
      {isVisible && status === 'failed' && (
        <View role="alert" style={styles.notice}>
          <AppText variant="strong" color={colors.card} align="center">
            The 3D view could not be shown
          </AppText>
          <AppText variant="small" color={canvasColors.label} align="center">
            The elevation, plan and section still work.
          </AppText>
          <Button label="Try again" icon="refresh" variant="secondary" onPress={reloadPage} />
        </View>
      )}
      {isInteractive && <CanvasPager noun="view" labels={PRESET_LABELS} index={presetIndex} onChange={showPreset} />}
      <ControlRow edge="bottom">
        {isInteractive && (
          <CanvasButton
            icon="image-filter-center-focus"
            label="Fit to screen"
            onPress={() => showPreset(presetIndex)}
          />
        )}
        {isVisible && cornerControl}
      </ControlRow>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
    backgroundColor: canvasColors.background,
  },
});
