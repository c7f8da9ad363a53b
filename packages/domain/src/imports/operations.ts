import type {OperationDefinition} from '../definitions';

export const IMPORT_OPERATIONS = {} as const satisfies Record<string, OperationDefinition>;
