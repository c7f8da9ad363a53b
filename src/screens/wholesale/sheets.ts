import type {SheetScreens} from '../../navigation/routes';
import {PriceListDetailSheet} from './PriceListDetailSheet';
import {PriceListsSheet} from './PriceListsSheet';
import {ProductPricesSheet} from './ProductPricesSheet';
import {RepriceSheet} from './RepriceSheet';
import {ShiftReportSheet} from './ShiftReportSheet';
import {ShiftsSheet} from './ShiftsSheet';

export const WHOLESALE_SHEETS = {
  PriceLists: PriceListsSheet,
  PriceListDetail: PriceListDetailSheet,
  ProductPrices: ProductPricesSheet,
  Reprice: RepriceSheet,
  Shifts: ShiftsSheet,
  ShiftReport: ShiftReportSheet,
} satisfies SheetScreens;
