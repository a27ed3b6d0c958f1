import sharp from 'sharp';

export const smallPicture = await sharp({ create: { width: 8, height: 8, channels: 4, background: 'black' } })
  .png()
  .toBuffer();

/** Queues a signed inspection on a `SyncedDevice` and returns its queue item. */
export async function signInspectionWithPhoto(device, scaffoldId, values = {}) {
  return device.signRecord('inspections', {
    scaffoldId,
    date: new Date().toISOString(),
    result: 'safe',
    photoKeys: [await device.importBytes(smallPicture, 'image/png')],
    signature: await device.importBytes(smallPicture, 'image/png'),
    ...values,
  });
}
