import { AppText, Card, Fill, Inline, Stack } from '@/components/common';
import { SelectField } from '@/components/fields';
import { ScaffoldPicture } from '@/components/scaffold/ScaffoldPicture';
import { useIsOffice } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { saveRecord } from '@/services/recordService';
import { colors, radii, tones } from '@/theme';
import { drawingSizes } from '@/theme/drawings';
import { isLineLoaded } from '@soleboard/core/records/drawings/loadTicks';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatCount } from '@soleboard/core/rules/text';
import { formatTonnes } from '@soleboard/core/scaffold/format';
import type { LoadList } from '@soleboard/core/scaffold/model';
import { sortBy, sumBy, union } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const SPARES_PERCENTAGES = [0, 3, 5, 10, 15, 20, 25];

export function LoadSummary({
  drawing,
  loadList,
}: {
  drawing: RecordOf<'drawings'>;
  loadList: LoadList;
}): ReactElement {
  const isOffice = useIsOffice();
  const { isWide } = useLayout();
  const { lines, totalWeightKg } = loadList;
  const loadedLines = lines.filter((line) => isLineLoaded(drawing.loadTicks, line));
  const isComplete = loadedLines.length === lines.length;
  const sparesOptions = sortBy(union(SPARES_PERCENTAGES, [drawing.sparesPercent])).map((percent) => ({
    value: percent,
    label: percent === 0 ? 'None' : `${percent}%`,
  }));

  return (
    <Card>
      {isWide && <ScaffoldPicture drawing={drawing} style={styles.picture} />}
      <Inline>
        <Fill>
          <AppText variant="hero">{formatTonnes(totalWeightKg)}</AppText>
          <AppText variant="small">In total</AppText>
        </Fill>
        {isOffice && (
          <View style={styles.spares}>
            <SelectField
              label="Spares"
              options={sparesOptions}
              value={drawing.sparesPercent}
              onChange={(sparesPercent) => saveRecord('drawings', drawing.id, { sparesPercent })}
            />
          </View>
        )}
      </Inline>
      <Stack gap="sm">
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${(100 * loadedLines.length) / lines.length}%` }]} />
        </View>
        <Inline isSpread>
          <AppText variant="label" tone={isComplete ? 'good' : undefined}>
            {isComplete ? 'All loaded' : `${loadedLines.length} of ${formatCount(lines.length, 'line')} loaded`}
          </AppText>
          <AppText variant="label">{formatTonnes(sumBy(loadedLines, 'weightKg'))}</AppText>
        </Inline>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { height: drawingSizes.cardPicture },
  spares: { width: drawingSizes.sparesField },
  track: { overflow: 'hidden', borderRadius: radii.capsule, backgroundColor: colors.border },
  bar: { height: drawingSizes.progressBar, backgroundColor: tones.good.color },
});
