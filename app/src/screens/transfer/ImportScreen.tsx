import { EmptyState, LoadingState, Notice } from '@/components/common';
import { MissingRecordScreen, Screen } from '@/components/frame';
import { getDevice } from '@/device/current';
import { useUser } from '@/hooks/useAccount';
import { useRecords } from '@/hooks/useRecords';
import { useAppNavigation } from '@/navigation/hooks';
import type { ScreenProps } from '@/navigation/types';
import { importRows, readPickedFile } from '@/services/transferService';
import { canWrite, getDefinition } from '@soleboard/core/records/registry';
import { groupThousands } from '@soleboard/core/rules/money';
import { formatCount, joinParts } from '@soleboard/core/rules/text';
import { ImportError } from '@soleboard/core/transfer/csvTable';
import { IMPORT_COLLECTIONS, type ImportCollection, type ImportResult } from '@soleboard/core/transfer/importer';
import { previewImport } from '@soleboard/core/transfer/preview';
import { readImport, type ImportFile } from '@soleboard/core/transfer/readImport';
import { compact } from 'lodash-es';
import { useMemo, useState, type ReactElement } from 'react';
import { ImportGuide } from './ImportGuide';
import { ImportPreview } from './ImportPreview';

type ChosenFile = ImportFile<ImportCollection> & { name: string };

type ImportState =
  | { step: 'choose'; failure?: { filename: string; message: string } }
  | { step: 'preview'; file: ChosenFile }
  | { step: 'send'; sentCount: number; rowCount: number }
  | { step: 'done'; result: ImportResult };

interface PreviewStepProps {
  collection: ImportCollection;
  file: ChosenFile;
  onChooseFile(): Promise<void>;
  onImport(inputs: object[]): Promise<void>;
}

function PreviewStep({ collection, file, onChooseFile, onImport }: PreviewStepProps): ReactElement {
  const existingRecords = useRecords(collection);
  const rows = useMemo(
    () => previewImport(collection, file.rows, existingRecords),
    [collection, file, existingRecords],
  );
  const inputs = compact(rows.map(({ input }) => input));
  return (
    <Screen
      title={`Import ${collection}`}
      layout="fill"
      actions={[
        { label: 'Change file', onPress: onChooseFile },
        inputs.length > 0 && {
          label: `Import ${formatCount(inputs.length, getDefinition(collection).label)}`,
          onPress: () => onImport(inputs),
        },
      ]}
    >
      <ImportPreview filename={file.name} rows={rows} unusedHeadings={file.unusedHeadings} />
    </Screen>
  );
}

function ImportSummary({ collection, result }: { collection: ImportCollection; result: ImportResult }): ReactElement {
  const navigation = useAppNavigation();
  const { addedCount, updatedCount } = result;
  return (
    <EmptyState
      icon="check-circle-outline"
      tone="good"
      title={joinParts(
        [
          `${formatCount(addedCount, getDefinition(collection).label)} added`,
          updatedCount > 0 && `${updatedCount} updated`,
        ],
        ', ',
      )}
      message={
        collection === 'clients'
          ? 'Pick them when you add a job.'
          : 'Pick them on any quote. To price drawings with a rate, open it and choose what it covers.'
      }
      action={{
        label: `See your ${collection}`,
        icon: 'arrow-right',
        onPress: () => navigation.popTo(collection === 'clients' ? 'Clients' : 'Prices'),
      }}
    />
  );
}

function ImportFlow({ collection }: { collection: ImportCollection }): ReactElement {
  const [state, setState] = useState<ImportState>({ step: 'choose' });

  const chooseFile = async (): Promise<void> => {
    const picked = await getDevice().picker.pickDocument('csv');
    if (!picked) return;
    try {
      setState({
        step: 'preview',
        file: { name: picked.name, ...readImport(collection, await readPickedFile(picked)) },
      });
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      setState({ step: 'choose', failure: { filename: picked.name, message: error.message } });
    }
  };

  const sendRows = async (inputs: object[]): Promise<void> => {
    const previewState = state;
    try {
      const result = await importRows(collection, inputs, (sentCount) =>
        setState({ step: 'send', sentCount, rowCount: inputs.length }),
      );
      setState({ step: 'done', result });
    } catch (error) {
      setState(previewState);
      throw error;
    }
  };

  if (state.step === 'preview') {
    return <PreviewStep collection={collection} file={state.file} onChooseFile={chooseFile} onImport={sendRows} />;
  }
  return (
    <Screen title={`Import ${collection}`} layout="form">
      {state.step === 'choose' && state.failure && (
        <Notice tone="danger" title={`${state.failure.filename} cannot be imported`} message={state.failure.message} />
      )}
      {state.step === 'choose' && <ImportGuide collection={collection} onChooseFile={chooseFile} />}
      {state.step === 'send' && (
        <LoadingState message={`Imported ${groupThousands(state.sentCount)} of ${groupThousands(state.rowCount)}`} />
      )}
      {state.step === 'done' && <ImportSummary collection={collection} result={state.result} />}
    </Screen>
  );
}

export function ImportScreen({ route: { params } }: ScreenProps<'Import'>): ReactElement {
  const { role } = useUser();
  const collection = IMPORT_COLLECTIONS.find((name) => name === params.collection && canWrite(name, role));
  return collection ? <ImportFlow key={collection} collection={collection} /> : <MissingRecordScreen label="import" />;
}
