import { MissingRecordScreen } from '@/components/frame';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/types';
import type { RecordOf } from '@soleboard/core/records/registry';
import { buildScaffold } from '@soleboard/core/scaffold/build';
import { useEffect, useState, type ReactElement } from 'react';
import { DrawingWorkspace } from './editor/DrawingWorkspace';
import { UnbuildableDrawingScreen } from './UnbuildableDrawingScreen';

function LoadedDrawingScreen({ drawing }: { drawing: RecordOf<'drawings'> }): ReactElement {
  const [initialResult] = useState(() => buildScaffold(drawing));
  if (!initialResult.ok) return <UnbuildableDrawingScreen drawing={drawing} message={initialResult.message} />;
  return <DrawingWorkspace drawing={drawing} initialModel={initialResult.model} />;
}

export function DrawingScreen({ route, navigation }: ScreenProps<'Drawing'>): ReactElement {
  // On iOS, dragging the canvas to the right would otherwise start the swipe-back gesture.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  const drawing = useRecord('drawings', route.params.drawingId);
  return drawing ? <LoadedDrawingScreen key={drawing.id} drawing={drawing} /> : <MissingRecordScreen label="drawing" />;
}
