import * as fields from '@soleboard/core/records/fields';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import townLocationsJson from '../../../generated/townLocations.json';
import { createNotFoundError } from '../../http/errors';
import type { ServerFeature } from '../feature';
import { findPostTown } from './districts';
import { postcodeLocations } from './tables';

const townLocations: Record<string, Record<string, number[]>> = townLocationsJson;

export const postcodesFeature: ServerFeature = {
  registerRoutes(api) {
    api.get(
      '/postcodes/:postcode',
      {
        config: { access: 'session' },
        schema: { summary: 'Find a postcode’s town and coordinates', params: z.object({ postcode: fields.postcode }) },
      },
      async ({ params: { postcode } }) => {
        const district = findPostTown(postcode);
        if (!district) throw createNotFoundError('postcode');
        const { area, town } = district;
        const [exact] = await api.services.database
          .select()
          .from(postcodeLocations)
          .where(eq(postcodeLocations.postcode, postcode));
        const [lat, lng] = exact ? [exact.lat, exact.lng] : townLocations[area][town];
        return { town, lat, lng, approximate: !exact };
      },
    );
  },
};
