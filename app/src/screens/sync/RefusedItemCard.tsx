import { AppText, Button, Card, Inline, LabelledText, Notice } from '@/components/common';
import { PhotoStrip } from '@/components/fields';
import { Sheet } from '@/components/frame';
import { getEngine } from '@/services/sync/activeEngine';
import { askToConfirm } from '@/stores/overlayStore';
import type { QueueItem } from '@/stores/queueStore';
import { collectMediaKeys } from '@soleboard/core/records/mediaKeys';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { describeItem, listContent } from './describeItem';

export function RefusedItemCard({ item }: { item: QueueItem }): ReactElement {
  const [isShowingContent, setIsShowingContent] = useState(false);
  const content = listContent(item.body ?? {});
  const mediaKeys = collectMediaKeys(item.body);

  const discardItem = async (): Promise<void> => {
    const message = 'It has not been saved anywhere else, so it will be gone for good.';
    if (await askToConfirm({ title: 'Discard this change?', message, confirmLabel: 'Discard', isDestructive: true })) {
      await getEngine().queue.remove([item.id]);
    }
  };

  return (
    <Card>
      <View>
        <AppText variant="heading">{item.label}</AppText>
        <AppText variant="small">{describeItem(item)}</AppText>
      </View>
      <Notice tone="danger" message={item.error?.message} />
      <Inline wraps>
        <Button label="Send again" onPress={() => getEngine().retryItem(item.id)} />
        {content.length + mediaKeys.length > 0 && (
          <Button variant="secondary" label="View" onPress={() => setIsShowingContent(true)} />
        )}
        <Button variant="secondary" label="Discard" onPress={discardItem} />
      </Inline>
      {isShowingContent && (
        <Sheet title={item.label} onClose={() => setIsShowingContent(false)}>
          {content.map(({ label, text }) => (
            <LabelledText key={label} label={label} text={text} />
          ))}
          {mediaKeys.length > 0 && <PhotoStrip label="Photos and signatures" value={mediaKeys} />}
        </Sheet>
      )}
    </Card>
  );
}
