import { AppText, Card, EmptyState, ListRow, PanelColumns, RowCard, Section } from '@/components/common';
import { Screen } from '@/components/frame';
import { useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/types';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { STARTER_TERMS_CAUTION } from '@soleboard/core/signing/starterTerms';
import { starterTemplates } from '@soleboard/core/terms/templates';
import { sortBy } from 'lodash-es';
import type { ReactElement } from 'react';
import { audienceLabels } from './termsText';

export function TermsTemplatesScreen({ navigation }: ScreenProps<'TermsTemplates'>): ReactElement {
  const templates = sortBy(useRecords('termsTemplates'), 'name');
  return (
    <Screen
      title="Hire terms"
      subtitle="Changing a template never alters terms that are already sent or signed."
      actions={[{ label: 'Add template', icon: 'plus', onPress: () => navigation.navigate('TermsTemplate') }]}
    >
      <PanelColumns>
        <Section title="Your templates">
          {templates.length === 0 ? (
            <Card>
              <EmptyState
                icon="file-sign"
                title="No templates yet"
                message="Paste in your own terms or adapt the starter wording. Until then, clients sign the starter wording."
              />
            </Card>
          ) : (
            <RowCard>
              {templates.map(({ id, name, audience, updatedAt }) => (
                <ListRow
                  key={id}
                  title={name}
                  subtitle={`${audienceLabels[audience]} · Changed ${formatInstant(updatedAt, 'D MMM YYYY')}`}
                  icon="file-sign"
                  tone="brand"
                  onPress={() => navigation.navigate('TermsTemplate', { templateId: id })}
                />
              ))}
            </RowCard>
          )}
        </Section>
        <Section title="Starter wording">
          <RowCard>
            {starterTemplates.map(({ name, audience }) => (
              <ListRow
                key={audience}
                title={name}
                subtitle="Read it and make it your own"
                icon={audience === 'private' ? 'home-outline' : 'domain'}
                onPress={() => navigation.navigate('TermsTemplate', { starter: audience })}
              />
            ))}
          </RowCard>
          <AppText variant="small">{STARTER_TERMS_CAUTION}</AppText>
        </Section>
      </PanelColumns>
    </Screen>
  );
}
