import { AppText, Card, EmptyState, ListRow, PanelColumns, RowCard, Section } from '@/components/common';
import { Screen } from '@/components/frame';
import { useCompany } from '@/hooks/useAccount';
import { useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/types';
import { findRate } from '@soleboard/core/quotes/priceDrawing';
import { priceUnits, priceUses } from '@soleboard/core/quotes/priceUses';
import { EXTRA_USES, SCAFFOLD_USES, type PriceUse } from '@soleboard/core/records/quotes/price';
import { formatPence } from '@soleboard/core/rules/money';
import { joinParts } from '@soleboard/core/rules/text';
import { sortBy, upperFirst } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { RateSheet, type RateTarget } from './RateSheet';

function Amount({ pence }: { pence: number | undefined }): ReactElement {
  return (
    <AppText variant="strong" tone={pence === undefined ? 'brand' : undefined} isNumeric>
      {pence === undefined ? 'Set' : formatPence(pence)}
    </AppText>
  );
}

export function PricesScreen({ navigation }: ScreenProps<'Prices'>): ReactElement {
  const { minimumChargePence, vatRegistered } = useCompany();
  const rates = useRecords('prices');
  const [target, setTarget] = useState<RateTarget | null>(null);
  const otherRates = sortBy(
    rates.filter((rate) => rate.uses.length === 0),
    'name',
  );

  const renderRow = (title: string, { rate, use }: RateTarget): ReactElement => (
    <ListRow
      key={use ?? rate?.id}
      title={title}
      subtitle={
        rate &&
        joinParts([
          upperFirst(priceUnits[rate.unit].label),
          rate.name !== title && rate.name,
          use && rate.layherUnitPence !== null && `${formatPence(rate.layherUnitPence)} in Layher`,
        ])
      }
      trailing={<Amount pence={rate?.unitPence} />}
      onPress={() => setTarget({ rate, use })}
    />
  );
  const renderUse = (use: PriceUse): ReactElement =>
    renderRow(priceUses[use].label, { rate: findRate(rates, use), use });

  return (
    <Screen
      title="Prices"
      subtitle="Quotes already priced do not change"
      actions={[
        {
          label: 'Import',
          icon: 'file-import-outline',
          onPress: () => navigation.navigate('Import', { collection: 'prices' }),
        },
        { label: 'Add rate', icon: 'plus', onPress: () => setTarget({}) },
      ]}
    >
      <PanelColumns>
        <Section
          title="Scaffolds"
          hint={joinParts(['The rate that prices each type of drawing', vatRegistered && 'before VAT'], ', ')}
        >
          <RowCard>
            {SCAFFOLD_USES.map(renderUse)}
            <ListRow
              title="Minimum charge"
              subtitle="For any one scaffold"
              trailing={<Amount pence={minimumChargePence || undefined} />}
              onPress={() => navigation.navigate('QuoteSettings')}
            />
          </RowCard>
        </Section>
        <Section title="Extras" hint="Added as their own lines when they are drawn">
          <RowCard>{EXTRA_USES.map(renderUse)}</RowCard>
        </Section>
        <Section title="Other rates" hint="Added to a quote with “From prices”">
          {otherRates.length > 0 ? (
            <RowCard>{otherRates.map((rate) => renderRow(rate.name, { rate }))}</RowCard>
          ) : (
            <Card>
              <EmptyState
                icon="tag-outline"
                title="No other rates yet"
                message="Licences, inspections, day work: anything you charge for often."
                action={{ label: 'Add the first', variant: 'secondary', onPress: () => setTarget({}) }}
              />
            </Card>
          )}
        </Section>
      </PanelColumns>
      {target && <RateSheet {...target} onClose={() => setTarget(null)} />}
    </Screen>
  );
}
