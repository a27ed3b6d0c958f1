import type { RecordOf } from '@soleboard/core/records/registry';
import { buildSearchText } from '@soleboard/core/rules/search';

export function buildScaffoldSearchText(scaffold: RecordOf<'scaffolds'>, job: RecordOf<'jobs'> | undefined): string {
  return buildSearchText([scaffold.description, scaffold.tagCode, job?.siteAddress, job?.town, job?.postcode]);
}
