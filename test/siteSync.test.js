import { range } from 'lodash-es';
import { on } from 'node:events';
import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { files as phoneFiles } from '../app/native/files';
import { drawSignature, drawSitePhoto } from '../dev/sample/pictures';
import { createJob, createOwner } from './support/fixtures';
import { createScaffold, getPastInstant } from './support/site';
import { SyncedDevice } from './support/SyncedDevice';
import { setUpTestServer } from './support/testServer';

/** The native file system's calls, on this machine's disk. */
const nativeFileSystem = await vi.hoisted(async () => {
  const { existsSync, promises } = await import('node:fs');
  return {
    DocumentDirectoryPath: '',
    copyFile: promises.copyFile,
    readFile: promises.readFile,
    writeFile: promises.writeFile,
    exists: async (path) => existsSync(path),
    mkdir: (path) => promises.mkdir(path, { recursive: true }),
    unlink: (path) => promises.rm(path, { recursive: true }),
  };
});
vi.mock('@dr.pogodin/react-native-fs', () => nativeFileSystem);

// Stored PDFs are not under test here, and rendering 40 of them is slow.
const server = await setUpTestServer({ renderPdf: async () => Buffer.from('%PDF-'), logLevel: 'silent' });

async function startRound(services) {
  const owner = await createOwner(server);
  const scaffold = await createScaffold(owner, await createJob(owner), { handedOverAt: getPastInstant(7) });
  const device = await SyncedDevice.start(owner, services);
  const signature = await device.importBytes(await drawSignature(), 'image/png');
  const signInspection = (values) =>
    device.signRecord('inspections', {
      scaffoldId: scaffold.id,
      date: new Date().toISOString(),
      result: 'safe',
      signature,
      ...values,
    });
  return { owner, device, signInspection };
}

/** Decodes the whole of the server's copy, so a truncated file throws. */
async function getStoredWidth(owner, key) {
  const { url } = await owner.send('GET', `/media/${key}`);
  const { info } = await sharp(await owner.send('GET', url))
    .raw()
    .toBuffer({ resolveWithObject: true });
  return info.width;
}

/** Resolves with the server's side of the next request whose URL holds `text`, before its body is read. */
async function waitForRequest(text) {
  for await (const [request] of on(server.api.server, 'request')) if (request.url.includes(text)) return request;
}

test('six photos arrive whole with one inspection when the connection drops during the third and the app restarts', async () => {
  const { owner, device, signInspection } = await startRound();
  const photoKeys = await Promise.all(
    range(6).map(async (variant) => device.importBytes(await drawSitePhoto(variant), 'image/jpeg')),
  );
  const [thirdUpload] = await Promise.all([waitForRequest(photoKeys[2]), signInspection({ photoKeys })]);
  device.shouldDropRequest = () => true;
  thirdUpload.socket.destroy();
  const getUploadStates = () => photoKeys.map((key) => device.queueStore.getState().media[key].state);
  await expect.poll(getUploadStates).toEqual(['uploaded', 'uploaded', 'failed', 'waiting', 'waiting', 'waiting']);

  await device.restart();
  await device.syncAll();

  expect(await owner.listRecords('inspections')).toMatchObject([{ photoKeys }]);
  expect(await Promise.all(photoKeys.map((key) => getStoredWidth(owner, key)))).toEqual(Array(6).fill(1200));
});

test('a queued photo uploads after the picker’s file is cleared and the app’s directory moves', async () => {
  const rootDirectory = await mkdtemp(join(tmpdir(), 'soleboard-phone-'));
  onTestFinished(() => rm(rootDirectory, { recursive: true }));
  nativeFileSystem.DocumentDirectoryPath = join(rootDirectory, 'before');
  // Node's FormData takes bytes where React Native's takes a file URI.
  const createUploadBody = async (path) => {
    const body = new FormData();
    body.set('file', new Blob([await phoneFiles.readBytes(path)]), 'upload');
    return body;
  };
  const { owner, device, signInspection } = await startRound({ files: { ...phoneFiles, createUploadBody } });
  const pickedPath = join(rootDirectory, 'picked.jpg');
  await writeFile(pickedPath, await drawSitePhoto());
  device.loseSignal();
  const photoKey = await device.engine.media.importFile({ uri: pickedPath, contentType: 'image/jpeg' });
  await signInspection({ photoKeys: [photoKey] });

  await device.engine.stop();
  await rm(pickedPath);
  await rename(nativeFileSystem.DocumentDirectoryPath, join(rootDirectory, 'after'));
  nativeFileSystem.DocumentDirectoryPath = join(rootDirectory, 'after');
  await device.restart();
  await device.syncAll();

  expect(await getStoredWidth(owner, photoKey)).toBe(1200);
});

test('40 signed inspections, over 2 MB in all, survive a restart', async () => {
  const { owner, device, signInspection } = await startRound();
  device.loseSignal();
  await Promise.all(range(40).map(() => signInspection({ actionTaken: 'Checked. '.repeat(6000) })));

  await device.restart();
  expect(device.listRecords('inspections')).toHaveLength(40);
  await device.syncAll();
  expect(await owner.listRecords('inspections')).toHaveLength(40);
});

test('a booking added offline and then deleted stays gone everywhere, with no copies of its job or client', async () => {
  const owner = await createOwner(server);
  const [phone, office] = await Promise.all([SyncedDevice.start(owner), SyncedDevice.start(owner)]);
  phone.loseSignal();
  const clientId = await phone.createRecord('clients', { name: 'Grace Okafor' });
  const jobId = await phone.createRecord('jobs', { clientId, siteAddress: '14 Albion Terrace', postcode: 'LS6 2QF' });
  const bookingId = await phone.createRecord('bookings', {
    jobId,
    date: '2030-06-03',
    arrivalTime: '07:30',
    type: 'erect',
  });
  for (const device of [phone, office]) await device.syncAll();
  expect(office.listRecords('bookings')).toHaveLength(1);

  await phone.deleteRecord('bookings', bookingId);
  for (const device of [phone, office, phone, office]) await device.syncAll();

  for (const reader of [phone, office, owner]) {
    const lists = await Promise.all(
      ['clients', 'jobs', 'bookings'].map((collection) => reader.listRecords(collection)),
    );
    expect(lists.map((list) => list.length)).toEqual([1, 1, 0]);
  }
});
