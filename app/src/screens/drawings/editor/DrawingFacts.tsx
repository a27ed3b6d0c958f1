import { AppText, Card, FactRow, Fill } from '@/components/common';
import { space } from '@/theme';
import type { RecordOf } from '@soleboard/core/records/registry';
import type { ScaffoldModel } from '@soleboard/core/scaffold/model';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ChangedSinceIssueNotice } from '../ChangedSinceIssueNotice';

/** The title block's facts and notes, shown in place of the fields to someone who may only view the drawing. */
export function DrawingFacts({
  drawing,
  model: { titleBlock },
}: {
  drawing: RecordOf<'drawings'>;
  model: ScaffoldModel;
}): ReactElement {
  return (
    <Fill>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <ChangedSinceIssueNotice drawing={drawing} />
        <Card>
          {[...titleBlock.scaffold, ...titleBlock.compliance].map((fact) => (
            <FactRow key={fact.label} {...fact} />
          ))}
        </Card>
        {titleBlock.notes.map((note) => (
          <AppText key={note} variant="small">
            {note}
          </AppText>
        ))}
      </ScrollView>
    </Fill>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg },
});
