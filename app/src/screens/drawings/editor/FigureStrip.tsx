import { AppText, Button } from '@/components/common';
import type { Action } from '@/hooks/useAction';
import { useLayout } from '@/hooks/useLayout';
import { canvasColors, colors, space } from '@/theme';
import { drawingSizes } from '@/theme/drawings';
import { formatPenceCompact, groupThousands } from '@soleboard/core/rules/money';
import { formatTonnes } from '@soleboard/core/scaffold/format';
import type { ScaffoldModel } from '@soleboard/core/scaffold/model';
import { compact } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

interface FigureStripProps {
  model: ScaffoldModel;
  /** Includes spares and extra lines. */
  loadWeightKg: number;
  /** Before VAT. Null without rates, and for site roles. */
  pricePence: number | null;
  onSendLink?: Action;
}

/** The scaffold's headline figures, under the canvas. */
export function FigureStrip({ model, loadWeightKg, pricePence, onSendLink }: FigureStripProps): ReactElement {
  const { isNarrow } = useLayout();
  const [isWide, setIsWide] = useState(false);
  const { faceArea, volume, tieCount } = model.measures;
  const sizeFigure =
    model.type === 'independent'
      ? { label: 'Face area', value: `${groupThousands(Math.round(faceArea))} m²` }
      : { label: 'Volume', value: `${groupThousands(Math.round(volume))} m³` };
  const figures = compact([
    (!isNarrow || pricePence === null) && sizeFigure,
    { label: 'To load', value: formatTonnes(loadWeightKg) },
    (isWide || pricePence === null) && tieCount > 0 && { label: 'Ties', value: groupThousands(tieCount) },
    pricePence !== null && { label: 'At your rates', value: formatPenceCompact(pricePence) },
  ]);
  return (
    <View
      style={[styles.strip, isWide && styles.wideStrip]}
      onLayout={({ nativeEvent }) => setIsWide(nativeEvent.layout.width >= drawingSizes.roomyFigures)}
    >
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: isWide ? space.xxl : space.lg }}
      >
        {figures.map(({ label, value }) => (
          <View key={label}>
            <AppText variant={isWide ? 'title' : 'strong'} color={colors.card}>
              {value}
            </AppText>
            <AppText variant="small" color={canvasColors.label}>
              {label}
            </AppText>
          </View>
        ))}
      </ScrollView>
      {onSendLink && (
        <Button
          label="Send link"
          icon={isWide ? 'send-outline' : undefined}
          style={styles.button}
          onPress={onSendLink}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingVertical: space.xs,
    backgroundColor: canvasColors.grid,
  },
  wideStrip: { paddingVertical: space.md, paddingRight: space.lg },
  button: { backgroundColor: colors.transparent, borderColor: canvasColors.label },
});
