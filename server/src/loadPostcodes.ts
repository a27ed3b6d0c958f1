import { createReadStream } from 'node:fs';
import { connectDatabase, migrateDatabase } from './database/connection';
import { importPostcodeDirectory } from './features/postcodes/importDirectory';

async function loadPostcodes(): Promise<void> {
  const [csvPath] = process.argv.slice(2);
  const databaseUrl = process.env.DATABASE_URL;
  if (!csvPath || !databaseUrl) {
    throw new Error('Set DATABASE_URL, then run: npm run postcodes -- <ONS Postcode Directory CSV>');
  }
  const database = connectDatabase(databaseUrl);
  await migrateDatabase(database);
  const { loadedCount, skippedCount } = await importPostcodeDirectory(database, createReadStream(csvPath));
  await database.$client.end();
  console.log(
    `Loaded ${loadedCount} postcodes. Skipped ${skippedCount} that are in Northern Ireland, unlocated or in an obsolete format.`,
  );
}

loadPostcodes().catch((error: Error) => {
  console.error(error.message || error);
  process.exit(1);
});
