import {
  Button,
  Inline,
  ListRow,
  RecordList,
  RowCard,
  StatusTag,
  TwoLineCell,
  type TableColumn,
} from '@/components/common';
import { getTagStatus } from '@/components/site/tagStatus';
import { useLayout } from '@/hooks/useLayout';
import type { ScaffoldRow } from '@/hooks/useScaffoldRows';
import { useAppNavigation } from '@/navigation/hooks';
import { sizes, space } from '@/theme';
import { siteSizes } from '@/theme/site';
import { formatDate, getLondonDate } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import { compact } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface RowAction {
  label: string;
  onPress(row: ScaffoldRow): void;
}

function formatLastInspection({ scaffold, tag }: ScaffoldRow): string {
  const date = tag.latestInspection ? getLondonDate(tag.latestInspection.date) : scaffold.priorInspectionDate;
  return date ? formatDate(date) : 'Not yet';
}

export function ScaffoldList({
  rows,
  action,
  empty,
}: {
  rows: ScaffoldRow[];
  action: RowAction | false;
  empty: ReactElement;
}): ReactElement {
  const navigation = useAppNavigation();
  const { isDesk } = useLayout();
  const openScaffold = ({ scaffold }: ScaffoldRow): void =>
    navigation.navigate('Scaffold', { scaffoldId: scaffold.id });
  const renderAction = (row: ScaffoldRow): ReactElement | false =>
    action && (
      <Button
        variant="secondary"
        label={action.label}
        accessibilityLabel={`${action.label} ${row.scaffold.description}`}
        onPress={() => action.onPress(row)}
      />
    );

  const columns = compact<TableColumn<ScaffoldRow>>([
    {
      title: 'Site',
      flex: 3,
      render: ({ job }) => <TwoLineCell title={job.siteAddress} detail={joinParts([job.town, job.postcode], ' ')} />,
    },
    {
      title: 'Scaffold',
      flex: 3,
      render: ({ scaffold }) => <TwoLineCell title={scaffold.description} detail={scaffold.tagCode} />,
    },
    isDesk && { title: 'Inspector', flex: 2, render: ({ inspector }) => inspector?.name ?? 'Nobody' },
    isDesk && { title: 'Last inspected', flex: 2, render: formatLastInspection },
    { title: 'Status', width: siteSizes.statusColumn, render: ({ tag }) => <StatusTag {...getTagStatus(tag)} /> },
    action && { title: 'Action', width: siteSizes.actionColumn, isAction: true, render: renderAction },
  ]);

  const renderCard = (row: ScaffoldRow): ReactElement => {
    const status = getTagStatus(row.tag);
    return (
      <RowCard>
        <ListRow
          icon={status.icon}
          tone={status.tone}
          title={row.job.siteAddress}
          subtitle={joinParts([row.scaffold.description, row.job.postcode])}
          onPress={() => openScaffold(row)}
        />
        <Inline isSpread wraps style={styles.footer}>
          <StatusTag {...status} />
          {renderAction(row)}
        </Inline>
      </RowCard>
    );
  };

  return (
    <RecordList
      items={rows}
      columns={columns}
      getKey={({ scaffold }) => scaffold.id}
      onPress={openScaffold}
      renderCard={renderCard}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: sizes.touch, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
