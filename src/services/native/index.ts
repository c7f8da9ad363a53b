import type {Services} from '../types';
import {CameraScanner} from './CameraScanner';
import {DatePicker} from './DatePicker';
import {files} from './files';
import {network} from './network';
import {printer} from './printer';
import {sqlite} from './sqlite';

export {createNativeBackend} from './backend';

export const nativeServices: Services = {sqlite, network, printer, files, CameraScanner, DatePicker};
