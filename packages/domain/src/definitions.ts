import type {z} from 'zod';

import type {Permission} from './permissions';

export interface OperationDefinition {
  schema: z.ZodType;
  permission: Permission;
  /** Whether a device may queue it. `createOnly` queues payloads with `version` 0. */
  offline: 'never' | 'always' | 'createOnly';
  /** The payload field naming a warehouse in which the member must be allowed to act. */
  warehouseField?: string;
}

export interface CollectionDefinition {
  /** The permission needed to read any document, or null when only the server reads it. */
  reader: Permission | null;
  /** Present when delta sync keeps the collection on devices. `where` narrows it by equality. */
  sync?: {where?: Record<string, string | boolean>};
  /** The field naming a record's user. A role without the `review` permission reads only that user's own records. */
  ownerField?: string;
  /** Large fields that no query uses; they are exempt from indexing. */
  unindexedFields?: readonly string[];
}
