import type {OperationDefinition} from '../definitions';

export const BUSINESS_OPERATIONS = {} as const satisfies Record<string, OperationDefinition>;
