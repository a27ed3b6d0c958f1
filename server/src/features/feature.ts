import type { Collection } from '@soleboard/core/records/registry';
import type { Api } from '../http/api';
import type { RecordBehaviour } from '../records/behaviour';
import type { Task } from '../tasks/TaskQueue';

export type Behaviours = { [Name in Collection]?: RecordBehaviour<Name> };

/** What one feature adds to the generic record layer. Its module also imports its `tables.ts`, which registers them. */
export interface ServerFeature {
  /** May include hooks on another feature's collections. */
  behaviours?: Behaviours;
  registerRoutes?(api: Api): void;
  tasks?: readonly Task[];
}
