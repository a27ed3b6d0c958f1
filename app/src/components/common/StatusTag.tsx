import { radii, sizes, space, tones, type Tone } from '@/theme';
import { mapValues } from 'lodash-es';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** A status is always a word and an icon as well as a colour. */
export interface Status {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const StatusTag = memo(function StatusTag({ label, tone, icon }: Status): ReactElement {
  return (
    <View style={styles.container}>
      <View style={[styles.tag, tintStyles[tone]]}>
        <Icon name={icon} size={sizes.iconSmall} color={tones[tone].color} />
        <AppText variant="caption" tone={tone}>
          {label}
        </AppText>
      </View>
    </View>
  );
});

const tintStyles = StyleSheet.create(mapValues(tones, ({ tint }) => ({ backgroundColor: tint })));

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexShrink: 1 },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.tag,
  },
});
