import { Card, Notice } from '@/components/common';
import { ChoiceField, DraftNotice, TextField } from '@/components/fields';
import { MissingRecordScreen, Screen } from '@/components/frame';
import { buildDeleteItem } from '@/components/records/recordMenu';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecord } from '@/hooks/useRecords';
import { useGoBack } from '@/navigation/hooks';
import type { ScreenProps } from '@/navigation/types';
import { createId } from '@/services/ids';
import { saveRecord } from '@/services/recordService';
import { AUDIENCES, termsTemplateDefinition, type Audience } from '@soleboard/core/records/terms/termsTemplate';
import { STARTER_TERMS_CAUTION } from '@soleboard/core/signing/starterTerms';
import { starterTemplates } from '@soleboard/core/terms/templates';
import { useState, type ReactElement } from 'react';
import { audienceLabels } from './termsText';

const audienceOptions = AUDIENCES.map((value) => ({ value, label: audienceLabels[value] }));

export function TermsTemplateScreen({ route: { params } }: ScreenProps<'TermsTemplate'>): ReactElement {
  const [templateId] = useState(() => params?.templateId ?? createId());
  const template = useRecord('termsTemplates', templateId);
  const starter = starterTemplates.find(({ audience }) => audience === params?.starter);
  const goBack = useGoBack();
  const form = useDraftForm({
    schema: termsTemplateDefinition.input,
    draftKey: `terms-template/${params?.templateId ?? params?.starter ?? 'new'}`,
    initialValues: template ?? {
      name: starter ? audienceLabels[starter.audience] : '',
      audience: starter?.audience ?? 'all',
      text: starter?.text ?? '',
    },
  });
  if (params?.templateId && !template) return <MissingRecordScreen label="template" />;

  const saveTemplate = form.createSubmit(async (input) => {
    await saveRecord('termsTemplates', templateId, input);
    goBack();
  });

  return (
    <Screen
      title={template?.name ?? 'New template'}
      layout="form"
      onSubmit={saveTemplate}
      actions={[{ label: 'Save template', onPress: saveTemplate }]}
      menu={[
        template &&
          buildDeleteItem('termsTemplates', templateId, goBack, 'Terms already sent or signed keep their wording.'),
      ]}
    >
      <DraftNotice form={form} />
      {starter && <Notice tone="info" message={STARTER_TERMS_CAUTION} />}
      <Card>
        <TextField label="Name" hint="Clients do not see this." {...form.bindField('name')} />
        <ChoiceField<Audience> label="Use it for" options={audienceOptions} {...form.bindField('audience')} />
        <TextField
          label="Wording"
          lineCount={18}
          hint="For a private client, the 14-day cancellation notice and form are added for you."
          {...form.bindField('text')}
        />
      </Card>
    </Screen>
  );
}
