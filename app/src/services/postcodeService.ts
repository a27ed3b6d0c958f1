import { api } from './api';

export interface PostcodeLocation {
  town: string;
  lat: number | null;
  lng: number | null;
  approximate: boolean;
}

/** Resolves with null if the postcode is unknown or the server is unreachable; the user then types the town. */
export function lookUpPostcode(postcode: string): Promise<PostcodeLocation | null> {
  return api.get<PostcodeLocation>(`/postcodes/${encodeURIComponent(postcode)}`).then(
    (response) => response.data,
    () => null,
  );
}
