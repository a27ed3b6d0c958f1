import type { Action } from '@/hooks/useAction';
import { useLayout } from '@/hooks/useLayout';
import { space } from '@/theme';
import { compact } from 'lodash-es';
import { createContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '../common/Button';

/** Falsy entries are skipped, so that actions can be conditional. */
export type ScreenAction = ButtonProps | false | null | undefined;

/** What pressing Enter in a single-line field runs. */
export const SubmitContext = createContext<Action | undefined>(undefined);

export function listActions(actions: readonly ScreenAction[]): ButtonProps[] {
  return compact(actions);
}

/** The last action is the main one; the others are outlined unless they name a variant. */
export function ActionButtons({
  actions,
  isStretched,
}: {
  actions: readonly ButtonProps[];
  isStretched: boolean;
}): ReactElement {
  const { isNarrow } = useLayout();
  const hasIcons = !isNarrow || actions.length === 1;
  return (
    <View style={styles.row}>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          variant={index === actions.length - 1 ? 'primary' : 'secondary'}
          style={isStretched && styles.stretched}
          {...action}
          icon={hasIcons ? action.icon : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm },
  stretched: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
