import { IconButton } from '@/components/common';
import { Screen } from '@/components/frame';
import { useCompany, useIsOffice } from '@/hooks/useAccount';
import { useDrawingPrice } from '@/hooks/useDrawingPrice';
import { useRecord } from '@/hooks/useRecords';
import { colors } from '@/theme';
import { getDrawingTitle } from '@soleboard/core/records/drawings/labels';
import type { RecordOf } from '@soleboard/core/records/registry';
import { joinParts } from '@soleboard/core/rules/text';
import { extendLoadList } from '@soleboard/core/scaffold/loadList';
import type { ScaffoldModel } from '@soleboard/core/scaffold/model';
import { SCAFFOLD_TYPE_LABELS, SYSTEM_LABELS } from '@soleboard/core/scaffold/options';
import { useState, type ReactElement } from 'react';
import { CanvasButton } from '../canvas/CanvasControls';
import { DrawingCanvas } from '../canvas/DrawingCanvas';
import { BuildFailureBanner } from '../checks/BuildFailureBanner';
import { CheckBanner } from '../checks/CheckBanner';
import { CheckList } from '../checks/CheckList';
import { ComplianceSheet } from '../checks/ComplianceSheet';
import type { CheckActions } from '../checks/FixButtons';
import { createParamForm } from '../params/paramForm';
import { ParamColumn, ParamTabs } from '../params/ParamPanels';
import { DrawingFacts } from './DrawingFacts';
import { EditorLayout, useEditorArrangement } from './EditorLayout';
import { FigureStrip } from './FigureStrip';
import { useDrawingActions } from './useDrawingActions';
import { getDesign, useDrawingEditor } from './useDrawingEditor';

interface DrawingWorkspaceProps {
  drawing: RecordOf<'drawings'>;
  initialModel: ScaffoldModel;
}

export function DrawingWorkspace({ drawing, initialModel }: DrawingWorkspaceProps): ReactElement {
  const isOffice = useIsOffice();
  const { partOverrides } = useCompany();
  const job = useRecord('jobs', drawing.jobId);
  const arrangement = useEditorArrangement();
  const editor = useDrawingEditor(drawing, initialModel);
  const { actions, menu, sendLink, sheet } = useDrawingActions(drawing, editor);
  const [faceIndex, setFaceIndex] = useState(0);
  const [isEditingCompliance, setIsEditingCompliance] = useState(false);
  const [isCanvasExpanded, setIsCanvasExpanded] = useState(false);
  const { model, failure } = editor;
  const price = useDrawingPrice(model);
  const form = createParamForm(editor, faceIndex, setFaceIndex);

  const editActions: CheckActions = {
    applyFix: (fix) => form.changeParams(fix.params),
    editCompliance: () => setIsEditingCompliance(true),
  };
  const checkActions = isOffice ? editActions : undefined;
  const failureBanner = failure && (
    <BuildFailureBanner message={failure.message} onRevert={() => editor.changeDesign(getDesign(model))} />
  );
  const hasRoomForFigures = arrangement !== 'phone' || isCanvasExpanded || model.summary.failCount === 0;
  const ParamPanel = arrangement === 'desk' ? ParamColumn : ParamTabs;

  return (
    <Screen
      title={joinParts([getDrawingTitle(drawing), `Rev ${drawing.revision}`])}
      subtitle={joinParts([job?.siteAddress, SCAFFOLD_TYPE_LABELS[model.type], SYSTEM_LABELS[model.system]])}
      layout="fill"
      actions={actions}
      menu={menu}
    >
      <EditorLayout
        arrangement={arrangement}
        isCanvasExpanded={isCanvasExpanded}
        canvas={
          <>
            <DrawingCanvas
              model={model}
              faceIndex={faceIndex}
              onSelectFace={setFaceIndex}
              cornerControl={
                arrangement === 'phone' && (
                  <CanvasButton
                    icon={isCanvasExpanded ? 'arrow-collapse' : 'arrow-expand'}
                    label={isCanvasExpanded ? 'Shrink the drawing' : 'Enlarge the drawing'}
                    onPress={() => setIsCanvasExpanded(!isCanvasExpanded)}
                  />
                )
              }
              leading={
                isOffice && (
                  <IconButton
                    icon="undo"
                    label="Undo"
                    color={colors.card}
                    isDisabled={!editor.canUndo}
                    onPress={editor.undo}
                  />
                )
              }
              trailing={
                isOffice && (
                  <IconButton
                    icon="redo"
                    label="Redo"
                    color={colors.card}
                    isDisabled={!editor.canRedo}
                    onPress={editor.redo}
                  />
                )
              }
            />
            {hasRoomForFigures && (
              <FigureStrip
                model={model}
                loadWeightKg={extendLoadList(model.loadList, drawing, partOverrides).totalWeightKg}
                pricePence={price?.subtotalPence ?? null}
                onSendLink={sendLink}
              />
            )}
          </>
        }
        fields={isOffice ? <ParamPanel form={form} /> : <DrawingFacts drawing={drawing} model={model} />}
        checkList={failureBanner ?? <CheckList model={model} actions={checkActions} />}
        checkBanner={failureBanner ?? <CheckBanner model={model} actions={checkActions} />}
      />
      {sheet}
      {isEditingCompliance && (
        <ComplianceSheet
          drawingId={drawing.id}
          type={form.type}
          system={form.system}
          compliance={form.params.compliance}
          onChange={(compliance) => form.changeParams({ compliance })}
          onClose={() => setIsEditingCompliance(false)}
        />
      )}
    </Screen>
  );
}
