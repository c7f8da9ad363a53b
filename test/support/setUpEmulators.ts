import {EMULATOR_ENVIRONMENT} from '../../dev/support/emulatorSettings';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
