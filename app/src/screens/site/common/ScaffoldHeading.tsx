import { ListRow, RowCard } from '@/components/common';
import type { Action } from '@/hooks/useAction';
import { joinParts } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';

interface ScaffoldHeadingProps {
  scaffold: { description: string; tagCode: string; loadClass: number };
  siteAddress: string | undefined;
  onPress?: Action;
}

/** Names the scaffold that a form or report is about. */
export function ScaffoldHeading({ scaffold, siteAddress, onPress }: ScaffoldHeadingProps): ReactElement {
  return (
    <RowCard>
      <ListRow
        icon="tag-outline"
        tone="hire"
        title={joinParts([scaffold.description, scaffold.tagCode])}
        subtitle={joinParts([siteAddress, `Class ${scaffold.loadClass}`])}
        onPress={onPress}
      />
    </RowCard>
  );
}
