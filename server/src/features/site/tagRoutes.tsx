import { listInspectionPhotos } from '@soleboard/core/site/reportFacts';
import { deriveTag } from '@soleboard/core/site/tagState';
import { joinParts } from '@soleboard/core/rules/text';
import * as z from 'zod';
import type { Api } from '../../http/api';
import { ApiError, createNotFoundError } from '../../http/errors';
import { createMediaUrl } from '../../media/storage';
import { createPageBrand } from '../../pages/PageLayout';
import { sendPage } from '../../pages/sendPage';
import { CompanyRecords } from '../../records/CompanyRecords';
import type { Services } from '../../services';
import { ReportPage } from './pages/ReportPage';
import { TagPage, type TagView } from './pages/TagPage';
import { findScaffoldAddress, loadHistory } from './tags';

const UNKNOWN_TAG_MESSAGE =
  'This tag is not recognised. Check the code, and do not use the scaffold until the scaffolder confirms it is safe.';

async function loadTagView(services: Services, tagCode: string): Promise<{ view: TagView; records: CompanyRecords }> {
  const address = await findScaffoldAddress(services.database, tagCode);
  const records = address && new CompanyRecords(services, address.companyId);
  const scaffold = address && (await records?.find('scaffolds', address.id));
  if (!records || !scaffold) throw new ApiError(404, 'notFound', UNKNOWN_TAG_MESSAGE);
  const job = await records.get('jobs', scaffold.jobId);
  const view = {
    brand: createPageBrand(records, await records.getCompany()),
    scaffold,
    siteName: joinParts([job.siteAddress, job.town], ', '),
    tag: deriveTag(await loadHistory(records, scaffold), records.today),
    now: records.now,
  };
  return { view, records };
}

export function registerTagRoutes(api: Api): void {
  const config = { access: 'link' } as const;
  const schema = { tags: ['client pages'], params: z.object({ tagCode: z.string() }) };

  api.get(
    '/t/:tagCode',
    { config, schema: { ...schema, summary: 'The public page of a scaffold tag' } },
    async (request, reply) => {
      const { view } = await loadTagView(api.services, request.params.tagCode);
      return sendPage(reply, <TagPage {...view} />);
    },
  );

  api.get(
    '/t/:tagCode/report',
    { config, schema: { ...schema, summary: 'The latest inspection report of a scaffold tag' } },
    async (request, reply) => {
      const { view, records } = await loadTagView(api.services, request.params.tagCode);
      const inspection = view.tag.latestInspection;
      if (!inspection) throw createNotFoundError('report');
      const photos = listInspectionPhotos(inspection).map(({ key, caption }) => ({
        url: createMediaUrl(records, key),
        caption,
      }));
      return sendPage(reply, <ReportPage {...view} inspection={inspection} photos={photos} />);
    },
  );
}
