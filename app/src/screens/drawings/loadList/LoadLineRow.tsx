import { AppText, Fill, Icon, IconButton, Touchable } from '@/components/common';
import type { Action } from '@/hooks/useAction';
import { useLayout } from '@/hooks/useLayout';
import { colors, sizes, space, tones } from '@/theme';
import { drawingSizes } from '@/theme/drawings';
import { groupThousands } from '@soleboard/core/rules/money';
import { joinParts } from '@soleboard/core/rules/text';
import type { LoadLine } from '@soleboard/core/scaffold/model';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Puts no-break spaces in a size such as `2.57 × 2.00 m`, so that it wraps as a whole. */
function bindDimensions(name: string): string {
  return name.replace(/(\d) (× |m\b)/g, (match) => match.replace(/ /g, '\u00a0'));
}

interface LoadLineRowProps {
  line: LoadLine;
  loadedQuantity: number;
  /** Absent for someone who may not tick. */
  onTick?(quantity: number): unknown;
  onEdit?: Action;
}

export function LoadLineRow({ line, loadedQuantity, onTick, onEdit }: LoadLineRowProps): ReactElement {
  const { isDesk } = useLayout();
  const isLoaded = loadedQuantity >= line.qty;
  const weight = line.weightKg > 0 ? `${groupThousands(Math.ceil(line.weightKg))} kg` : '';
  const spares = line.spareQty > 0 && `${groupThousands(line.spareQty)} spare included`;
  const details = joinParts(isDesk ? [spares] : [line.code, weight, spares]);
  const textColor = isLoaded ? colors.secondary : colors.ink;

  const content = (
    <>
      {(onTick || isLoaded) && (
        <Icon
          name={isLoaded ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={sizes.iconLarge}
          color={isLoaded ? tones.good.color : colors.secondary}
        />
      )}
      <AppText variant="title" color={textColor} align="right" isNumeric style={styles.quantity}>
        {groupThousands(line.qty)}
      </AppText>
      <Fill>
        <AppText variant="strong" color={textColor}>
          {bindDimensions(line.name)}
        </AppText>
        {details ? <AppText variant="small">{details}</AppText> : null}
        {!isLoaded && loadedQuantity > 0 && (
          <AppText variant="label" tone="warning">
            {`${groupThousands(line.qty - loadedQuantity)} more to load since it was ticked`}
          </AppText>
        )}
      </Fill>
      {isDesk && (
        <>
          <AppText variant="small" style={styles.code}>
            {line.code}
          </AppText>
          <AppText align="right" isNumeric style={styles.weight}>
            {weight}
          </AppText>
        </>
      )}
    </>
  );

  return (
    <View style={styles.container}>
      {onTick ? (
        <Touchable
          role="checkbox"
          aria-checked={isLoaded}
          aria-label={`${line.qty} × ${line.name}`}
          onPress={() => onTick(isLoaded ? 0 : line.qty)}
          style={styles.row}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {onEdit && (
        <IconButton icon="pencil-outline" label={`Edit ${line.name}`} color={colors.secondary} onPress={onEdit} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  quantity: { minWidth: sizes.iconTile },
  code: { width: drawingSizes.codeColumn },
  weight: { minWidth: drawingSizes.weightColumn },
});
