import { getJobId } from '@soleboard/core/records/definition';
import { collectMediaKeys } from '@soleboard/core/records/mediaKeys';
import { collections } from '@soleboard/core/records/registry';
import { formatInstant, getLondonDate } from '@soleboard/core/rules/calendar';
import { formatJobReference } from '@soleboard/core/rules/text';
import { deburr, kebabCase } from 'lodash-es';
import type { Readable } from 'node:stream';
import type { FileContent } from '../../media/normalizeUpload';
import { readMedia } from '../../media/storage';
import type { CompanyRecords } from '../../records/CompanyRecords';
import { generateCsv, generateJson, readRecordPages } from './recordFiles';
import { createZipStream, type ZipEntry } from './zipStream';

/** Keeps extracted paths within Windows' 260-character limit. */
const MAX_DIRECTORY_NAME_LENGTH = 50;

function createTextEntry(path: string, lines: readonly string[]): ZipEntry {
  return { path, chunks: lines.map((line) => `${line}\r\n`), compress: true };
}

async function createReadme(records: CompanyRecords): Promise<ZipEntry> {
  const { name } = await records.getCompany();
  return createTextEntry('README.txt', [
    `Everything that Soleboard held for ${name} on ${formatInstant(records.now)}.`,
    '',
    'spreadsheets  One file for each kind of record, to open in Excel.',
    'files         Signed PDFs, photos and signatures, job by job.',
    'records       The same records as JSON, for moving to another system. Money is in pence and times are in UTC.',
    '',
    'A record refers to another by its Id, and to a file by the code in its name that starts "media_".',
  ]);
}

async function loadJobDirectories(records: CompanyRecords): Promise<Map<string | null, string>> {
  const jobs = await records.list('jobs');
  return new Map(
    jobs.map(({ id, number, siteAddress }) => {
      const name = `${formatJobReference(number)} ${deburr(siteAddress)}`.replace(/[^\w-]+/g, ' ');
      return [id, name.slice(0, MAX_DIRECTORY_NAME_LENGTH).trim()];
    }),
  );
}

/** Yields each file that a record names, once, with its path in the archive less the extension. */
async function* listMediaPaths(records: CompanyRecords): AsyncGenerator<{ key: string; basePath: string }> {
  const jobDirectories = await loadJobDirectories(records);
  const seenKeys = new Set<string>();
  for (const collection of collections) {
    for await (const page of readRecordPages(records, collection)) {
      for (const record of page) {
        const directory = `files/${jobDirectories.get(getJobId(record)) ?? 'Company'}/${kebabCase(collection)}`;
        for (const key of collectMediaKeys(record).filter((candidate) => !seenKeys.has(candidate))) {
          seenKeys.add(key);
          yield { key, basePath: `${directory}/${getLondonDate(record.createdAt)} ${key}` };
        }
      }
    }
  }
}

/** Returns null if the file store has lost the file, so that one lost file cannot block the whole export. */
async function findMedia(records: CompanyRecords, key: string): Promise<FileContent | null> {
  try {
    return await readMedia(records, key);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    records.services.logger.error({ err: error, key }, 'Media file is missing from the file store');
    return null;
  }
}

async function* generateEntries(records: CompanyRecords): AsyncGenerator<ZipEntry> {
  yield await createReadme(records);
  for (const collection of collections) {
    const name = kebabCase(collection);
    yield { path: `spreadsheets/${name}.csv`, chunks: generateCsv(records, collection), compress: true };
    yield { path: `records/${name}.json`, chunks: generateJson(records, collection), compress: true };
  }
  const missingPaths: string[] = [];
  for await (const { key, basePath } of listMediaPaths(records)) {
    const file = await findMedia(records, key);
    if (file) yield { path: `${basePath}.${file.contentType.split('/')[1]}`, chunks: [file.bytes], compress: false };
    else missingPaths.push(basePath);
  }
  if (missingPaths.length > 0) {
    yield createTextEntry('MISSING FILES.txt', ['These files could not be found on the server:', ...missingPaths]);
  }
}

export function streamCompanyArchive(records: CompanyRecords): Readable {
  return createZipStream(generateEntries(records));
}
