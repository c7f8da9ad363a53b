import type {SheetScreens} from '../../navigation/routes';
import {SyncQueueSheet} from './SyncQueueSheet';

export const MORE_SHEETS = {SyncQueue: SyncQueueSheet} satisfies SheetScreens;
