import { Card, EmptyState, Section } from '@/components/common';
import { useLayout } from '@/hooks/useLayout';
import { openSection, useAppNavigation } from '@/navigation/hooks';
import { useState, type ReactElement } from 'react';
import { MoneyItemTable } from '../items/MoneyItemList';
import { useMoneyLists } from '../items/useMoneyLists';
import { moneyViews } from '../moneyViews';
import { NewInvoiceSheet } from '../NewInvoiceSheet';

const PHONE_ROW_COUNT = 4;
const WIDE_ROW_COUNT = 6;

/** The first few things to bill or chase. */
export function ReceivablesPanel(): ReactElement {
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const { todo } = useMoneyLists();
  const [isAdding, setIsAdding] = useState(false);
  const linkLabel = todo.length > 1 ? `All ${todo.length}` : 'Open list';
  const link = {
    label: linkLabel,
    accessibilityLabel: `${linkLabel} to bill or chase`,
    onPress: () => openSection(navigation, 'Money', { view: 'todo' }),
  };
  return (
    <Section title="Money to bring in" link={todo.length > 0 && link}>
      <MoneyItemTable
        items={todo.slice(0, isWide ? WIDE_ROW_COUNT : PHONE_ROW_COUNT)}
        empty={
          <Card>
            <EmptyState
              {...moneyViews.todo.empty}
              action={{ label: 'New invoice', variant: 'secondary', onPress: () => setIsAdding(true) }}
            />
          </Card>
        }
      />
      {isAdding && <NewInvoiceSheet onClose={() => setIsAdding(false)} />}
    </Section>
  );
}
