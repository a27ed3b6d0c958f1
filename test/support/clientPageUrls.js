import { buildTagUrl } from '@soleboard/core/site/tagCode';
import { createJob } from './fixtures';
import { createSentQuote } from './quotes';
import { createScaffold, signHandover } from './site';
import { drawSitePhoto } from '../../dev/sample/pictures';

async function createCountersignUrl(owner) {
  const scaffold = await createScaffold(owner, await createJob(owner));
  const photoKeys = [await owner.uploadMedia(await drawSitePhoto())];
  const handover = await signHandover(owner, scaffold, { clientName: '', clientSignature: null, photoKeys });
  await owner.runAction('handovers', handover.id, 'send');
  return (await owner.getRecord('handovers', handover.id)).countersignUrl;
}

/** Returns the URL of every kind of client page of the sample company, adding the records that it lacks. */
export async function createClientPageUrls(server, owner) {
  const findUrl = async (collection, field) =>
    (await owner.listRecords(collection)).find((record) => record[field])[field];
  const businessQuote = (await owner.listRecords('quotes')).find((quote) => quote.status === 'sent');
  const privateQuote = await createSentQuote(owner);
  const countersignUrl = await createCountersignUrl(owner);
  await owner.send('POST', '/wallet/share', {});
  const scaffolds = await owner.listRecords('scaffolds');
  const unsafeScaffold = scaffolds.find((scaffold) => scaffold.status === 'unsafe');

  return [
    businessQuote.acceptUrl,
    privateQuote.acceptUrl,
    `${privateQuote.acceptUrl}/decline`,
    `${server.url}/q/unknown-token`,
    await findUrl('hireTerms', 'signUrl'),
    countersignUrl,
    await findUrl('walletLinks', 'shareUrl'),
    `${buildTagUrl(server.url, unsafeScaffold.tagCode)}/report`,
    ...scaffolds.map(({ tagCode }) => buildTagUrl(server.url, tagCode)),
  ];
}
