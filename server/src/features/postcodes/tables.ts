import { doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';

/** Exact coordinates from the ONS Postcode Directory. Empty until `npm run postcodes` loads it. */
export const postcodeLocations = pgTable('postcode_locations', {
  postcode: text('postcode').primaryKey(),
  lat: doublePrecision('lat').notNull(),
  lng: doublePrecision('lng').notNull(),
});
