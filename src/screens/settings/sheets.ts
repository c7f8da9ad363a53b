import type {SheetScreens} from '../../navigation/routes';
import {BusinessEditorSheet} from './BusinessEditorSheet';
import {MemberEditorSheet} from './MemberEditorSheet';
import {OverridePinSheet} from './OverridePinSheet';
import {SettingsSheet} from './SettingsSheet';
import {TaxRateEditorSheet} from './TaxRateEditorSheet';
import {TeamSheet} from './TeamSheet';

export const SETTINGS_SHEETS = {
  Team: TeamSheet,
  MemberEditor: MemberEditorSheet,
  OverridePin: OverridePinSheet,
  Settings: SettingsSheet,
  BusinessEditor: BusinessEditorSheet,
  TaxRateEditor: TaxRateEditorSheet,
} satisfies SheetScreens;
