import type { MenuItems, ScreenAction } from '@/components/frame';
import { buildDeleteItem } from '@/components/records/recordMenu';
import { useIsOffice } from '@/hooks/useAccount';
import type { Action } from '@/hooks/useAction';
import { useLayout } from '@/hooks/useLayout';
import { useRecordsWhere } from '@/hooks/useRecords';
import { useAppNavigation, useGoBack } from '@/navigation/hooks';
import { UserError } from '@/services/errors';
import { showToast } from '@/stores/overlayStore';
import type { RecordOf } from '@soleboard/core/records/registry';
import { useState, type ReactNode } from 'react';
import { createDrawing } from '../drawingWrites';
import { PdfSheet } from './PdfSheet';
import { RenameSheet } from './RenameSheet';
import { getDesign, type DrawingEditor } from './useDrawingEditor';

interface DrawingActions {
  actions: ScreenAction[];
  menu: MenuItems;
  sendLink?: Action;
  /** The sheet that one of the actions has opened. */
  sheet: ReactNode;
}

export function useDrawingActions(drawing: RecordOf<'drawings'>, editor: DrawingEditor): DrawingActions {
  const { id: drawingId, jobId } = drawing;
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const isOffice = useIsOffice();
  const { isDesk } = useLayout();
  const siblings = useRecordsWhere('drawings', 'jobId', jobId);
  const [openSheet, setOpenSheet] = useState<'pdf' | 'rename' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const hasFailure = editor.model.summary.failCount > 0;
  const hasRoomForIcons = isDesk || !isOffice;

  /** Every action works from the record, so the record must first match the screen. */
  const runAfterSave =
    (action: Action): Action =>
    async () => {
      if (editor.failure) throw new UserError(editor.failure.message);
      await editor.flushSave();
      await action();
    };
  const openPdf = (): void => {
    if (hasFailure && drawing.finals.length === 0) {
      navigation.navigate('Document', { collection: 'drawings', id: drawingId });
    } else setOpenSheet('pdf');
  };
  const duplicateDrawing = async (): Promise<void> => {
    navigation.replace('Drawing', {
      drawingId: await createDrawing({ ...drawing, ...getDesign(editor.model) }, siblings),
    });
    showToast('You are now editing the copy');
  };
  const deleteMessage =
    drawing.finals.length > 0 ? 'Its issued PDFs are deleted with it. This cannot be undone.' : undefined;
  const menu: MenuItems = [
    { label: 'Rename', icon: 'pencil-outline', onPress: runAfterSave(() => setOpenSheet('rename')) },
    { label: 'Duplicate', icon: 'content-copy', onPress: runAfterSave(duplicateDrawing) },
    buildDeleteItem('drawings', drawingId, goBack, deleteMessage),
  ];

  return {
    actions: [
      {
        label: 'Load list',
        icon: hasRoomForIcons ? 'truck-outline' : undefined,
        onPress: runAfterSave(() => navigation.navigate('LoadList', { drawingId })),
      },
      {
        label: hasFailure ? 'Draft PDF' : 'A3 PDF',
        icon: hasRoomForIcons ? 'file-outline' : undefined,
        onPress: runAfterSave(openPdf),
      },
      isOffice && {
        label: 'Create quote',
        onPress: runAfterSave(() => navigation.navigate('NewQuote', { jobId, drawingId })),
      },
    ],
    menu: isOffice ? menu : [],
    sendLink: isOffice
      ? runAfterSave(() => navigation.navigate('NewQuote', { jobId, drawingId, send: 'true' }))
      : undefined,
    sheet: (
      <>
        {openSheet === 'pdf' && <PdfSheet drawing={drawing} hasFailure={hasFailure} onClose={closeSheet} />}
        {openSheet === 'rename' && <RenameSheet drawing={drawing} onClose={closeSheet} />}
      </>
    ),
  };
}
