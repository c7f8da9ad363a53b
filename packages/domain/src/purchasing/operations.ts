import type {OperationDefinition} from '../definitions';

export const PURCHASING_OPERATIONS = {} as const satisfies Record<string, OperationDefinition>;
