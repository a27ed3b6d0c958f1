import {
  BayLengthsField,
  BayWidthsField,
  GridLengthField,
  GridWidthField,
  LadderBayField,
  WallLengthField,
} from './BayFields';
import { ElevationNameField } from './ElevationFields';
import { GroundStepsField, LegLevelsField, PlantLegCapacityField } from './GroundFields';
import {
  BoardedLiftsField,
  BracketLiftsField,
  OwnHeightField,
  LiftHeightsField,
  PavementLiftField,
  TopDeckField,
} from './LiftFields';
import { SystemField } from './SystemField';

/** Fields that need more than one stepper, select or switch. Each takes `CustomFieldProps`. */
export const customFields = {
  system: SystemField,
  wallLength: WallLengthField,
  gridLength: GridLengthField,
  gridWidth: GridWidthField,
  bayLengths: BayLengthsField,
  bayWidths: BayWidthsField,
  ladderBay: LadderBayField,
  topDeck: TopDeckField,
  ownHeight: OwnHeightField,
  liftHeights: LiftHeightsField,
  pavementLift: PavementLiftField,
  boardedLifts: BoardedLiftsField,
  bracketLifts: BracketLiftsField,
  elevationName: ElevationNameField,
  groundSteps: GroundStepsField,
  legLevels: LegLevelsField,
  plantLegCapacity: PlantLegCapacityField,
};

export type CustomFieldName = keyof typeof customFields;
