import { AppText, Button, Fill, Inline, RowCard, StatusTag, Touchable } from '@/components/common';
import { useRecordsWhere } from '@/hooks/useRecords';
import { space } from '@/theme';
import { moneySizes } from '@/theme/money';
import { formatPence } from '@soleboard/core/rules/money';
import { joinParts } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MoneyItem } from './moneyItems';
import type { MoneyActions } from './useMoneyActions';

export function ItemAmount({ item }: { item: MoneyItem }): ReactElement {
  return (
    <View>
      <AppText variant="strong" align="right" isNumeric>
        {formatPence(item.amountPence)}
      </AppText>
      {item.amountNote ? (
        <AppText variant="small" align="right">
          {item.amountNote}
        </AppText>
      ) : null}
    </View>
  );
}

export function ItemHeading({ item, isOnJob }: { item: MoneyItem; isOnJob?: boolean }): ReactElement {
  return (
    <>
      <AppText variant="strong" numberOfLines={2}>
        {isOnJob ? item.reference : item.siteAddress}
      </AppText>
      <AppText variant="small" numberOfLines={2}>
        {isOnJob ? item.description : joinParts([item.reference, item.clientName])}
      </AppText>
    </>
  );
}

export function ItemStatuses({ item }: { item: MoneyItem }): ReactElement {
  const latestMessage = useRecordsWhere('messages', 'recordId', item.id).at(0);
  const isUnsettled = item.kind === 'invoice' && item.entry.status !== 'paid';
  return (
    <Inline wraps gap="xs">
      {item.statuses.map((status) => (
        <StatusTag key={status.label} {...status} />
      ))}
      {isUnsettled && latestMessage?.status === 'failed' && (
        <StatusTag label="E-mail failed" tone="danger" icon="email-alert-outline" />
      )}
    </Inline>
  );
}

export function ItemButton({ item, actions }: { item: MoneyItem; actions: MoneyActions }): ReactElement | null {
  const action = actions.getAction(item);
  const subject = item.kind === 'hire' ? item.siteAddress : item.reference;
  return action && <Button variant="secondary" {...action} accessibilityLabel={`${action.label}: ${subject}`} />;
}

export function MoneyItemCard({
  item,
  actions,
  isOnJob,
}: {
  item: MoneyItem;
  actions: MoneyActions;
  isOnJob?: boolean;
}): ReactElement {
  return (
    <RowCard>
      <View>
        <Touchable onPress={() => actions.openItem(item)} style={styles.heading}>
          <Fill>
            <ItemHeading item={item} isOnJob={isOnJob} />
          </Fill>
          <ItemAmount item={item} />
        </Touchable>
        <Inline wraps style={styles.footer}>
          <View style={styles.statuses}>
            <ItemStatuses item={item} />
          </View>
          <ItemButton item={item} actions={actions} />
        </Inline>
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: space.md, padding: space.md, paddingBottom: space.sm },
  statuses: { flexGrow: 1, flexBasis: moneySizes.cardStatuses },
  footer: { justifyContent: 'flex-end', padding: space.md, paddingTop: 0 },
});
