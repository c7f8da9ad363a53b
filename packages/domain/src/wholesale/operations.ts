import type {OperationDefinition} from '../definitions';

export const WHOLESALE_OPERATIONS = {} as const satisfies Record<string, OperationDefinition>;
