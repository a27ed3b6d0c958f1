import { alterationDefinition } from './alteration';
import { handoverDefinition } from './handover';
import { inspectionDefinition } from './inspection';
import { photoDefinition } from './photo';
import { reminderPreferenceDefinition } from './reminderPreference';
import { scaffoldDefinition } from './scaffold';

export const siteRecords = {
  scaffolds: scaffoldDefinition,
  handovers: handoverDefinition,
  inspections: inspectionDefinition,
  alterations: alterationDefinition,
  photos: photoDefinition,
  reminderPreferences: reminderPreferenceDefinition,
};
