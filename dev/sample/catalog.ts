import {foldText} from '@cratewell/domain';

interface SampleCategory {
  name: string;
  skuPrefix: string;
  taxRateBp: number;
  /** `name | unit | price in cents | units in a case`, one product a line. */
  products: string;
}

export const STANDARD_TAX_RATE_BP = 1500;
export const REDUCED_TAX_RATE_BP = 500;

export const SAMPLE_CATEGORIES: SampleCategory[] = [
  {
    name: 'Dry goods',
    skuPrefix: 'DRY',
    taxRateBp: REDUCED_TAX_RATE_BP,
    products: `Basmati rice 10 kg|bag|2190
Jasmine rice 10 kg|bag|2040
Arborio rice 5 kg|bag|1675
Brown rice 5 kg|bag|1120
Bread flour 25 kg|bag|1940
Plain flour 16 kg|bag|1290
Wholemeal flour 16 kg|bag|1485
Semolina 5 kg|bag|890
Caster sugar 5 kg|bag|620
Demerara sugar 3 kg|bag|575
Icing sugar 3 kg|bag|490
Fine sea salt 10 kg|bag|810
Penne rigate 3 kg|bag|560|4
Spaghetti 3 kg|bag|560|4
Fusilli 3 kg|bag|580|4
Lasagne sheets 500 g|each|195|12
Egg noodles 2 kg|bag|740
Couscous 5 kg|bag|1180
Red lentils 5 kg|bag|1060
Rolled oats 10 kg|bag|1390
Panko breadcrumbs 1 kg|bag|425
Dried yeast 500 g|each|380|20
Baking powder 1 kg|tub|465
Cocoa powder 1 kg|tub|1140
Dark chocolate drops 2.5 kg|bag|2890`,
  },
  {
    name: 'Oils and sauces',
    skuPrefix: 'OIL',
    taxRateBp: STANDARD_TAX_RATE_BP,
    products: `Extra virgin olive oil 5 L|each|3850|4
Pomace olive oil 5 L|each|2160
Rapeseed oil 20 L|drum|3490
Sunflower oil 10 L|drum|1875
Toasted sesame oil 1 L|each|960|6
Balsamic vinegar 2 L|each|1190
White wine vinegar 5 L|each|640
Mayonnaise 5 L|tub|1360
Tomato ketchup 4.5 kg|tub|890
Dijon mustard 1 kg|jar|520|6
Light soy sauce 2 L|each|615
Fish sauce 725 ml|each|340|12
Sweet chilli sauce 2 L|each|725
Sriracha 740 ml|each|475|12
Barbecue sauce 2.2 L|each|780
Basil pesto 1 kg|jar|1150
Tahini 900 g|jar|690
Wildflower honey 1.4 kg|jar|1230
Maple syrup 1 L|each|1840
Strawberry jam 2.7 kg|tub|985`,
  },
  {
    name: 'Tinned',
    skuPrefix: 'TIN',
    taxRateBp: REDUCED_TAX_RATE_BP,
    products: `Chopped tomatoes 400 g|each|85|24
Plum tomatoes 2.5 kg|each|345|6
Tomato purée 800 g|each|230|12
Chickpeas 800 g|each|135|12
Kidney beans 800 g|each|140|12
Black beans 400 g|each|95|24
Baked beans 2.6 kg|each|410|6
Sweetcorn 2.1 kg|each|455|6
Coconut milk 400 ml|each|125|24
Tuna in brine 1.7 kg|each|1290|6
Anchovy fillets 365 g|each|720
Pitted black olives 2 kg|jar|940
Jalapeño slices 2.8 kg|each|765
Roasted red peppers 2.5 kg|each|870
Artichoke hearts 2.5 kg|each|1195
Capers 700 g|jar|560
Gherkins 2.3 kg|jar|625
Peach halves 2.6 kg|each|590
Pineapple rings 3 kg|each|640
Condensed milk 397 g|each|175|12`,
  },
  {
    name: 'Drinks',
    skuPrefix: 'DRK',
    taxRateBp: STANDARD_TAX_RATE_BP,
    products: `Espresso beans 1 kg|bag|1475|6
Decaf beans 1 kg|bag|1620
Filter coffee 500 g|bag|730
Breakfast tea, 1,100 bags|bag|1725
Earl Grey, 250 bags|box|940
Green tea, 100 bags|box|560
Peppermint tea, 100 bags|box|520
Hot chocolate 2 kg|tub|1380
Barista oat drink 1 L|each|165|12
Almond drink 1 L|each|180|12
Soya drink 1 L|each|145|12
Vanilla syrup 1 L|each|690
Caramel syrup 1 L|each|690
Still water 500 ml|each|35|24
Sparkling water 750 ml|each|90|12
Cola 330 ml|each|55|24
Diet cola 330 ml|each|52|24
Cloudy lemonade 330 ml|each|68|24
Ginger beer 275 ml|each|95|12
Tonic water 200 ml|each|60|24
Orange juice 1 L|each|195|12
Apple juice 1 L|each|170|12`,
  },
  {
    name: 'Chilled',
    skuPrefix: 'CHL',
    taxRateBp: REDUCED_TAX_RATE_BP,
    products: `Mature cheddar|kg|980
Parmesan|kg|2140
Grated mozzarella 2 kg|bag|1360
Feta 900 g|tub|845
Halloumi 850 g|each|920
Cream cheese 2 kg|tub|1190
Unsalted butter 250 g|each|245|40
Whole milk 2 L|each|175|6
Double cream 2 L|each|890
Greek yoghurt 5 kg|tub|1420
Free-range eggs, tray of 30|tray|735
Smoked bacon 2 kg|pack|1580
Sliced ham 500 g|pack|495
Chorizo|kg|1340
Smoked salmon 1 kg|pack|2950
Firm tofu 1 kg|pack|540
Hummus 1 kg|tub|585
Puff pastry 1.5 kg|pack|760`,
  },
  {
    name: 'Spices',
    skuPrefix: 'SPC',
    taxRateBp: REDUCED_TAX_RATE_BP,
    products: `Black peppercorns 500 g|tub|890
Smoked paprika 750 g|tub|945
Ground cumin 450 g|tub|620
Ground coriander 400 g|tub|480
Turmeric 500 g|tub|510
Chilli flakes 300 g|tub|465
Garam masala 400 g|tub|655
Ground cinnamon 450 g|tub|690
Dried oregano 150 g|tub|340
Bay leaves 50 g|tub|275
Garlic granules 600 g|tub|585
Za’atar 400 g|tub|770
Saffron 4 g|each|2480
Vanilla extract 500 ml|each|2190
Vegetable bouillon 2 kg|tub|1560`,
  },
  {
    name: 'Disposables',
    skuPrefix: 'DSP',
    taxRateBp: STANDARD_TAX_RATE_BP,
    products: `White napkins, pack of 500|pack|795|8
Paper cups 8 oz, sleeve|sleeve|290|20
Paper cups 12 oz, sleeve|sleeve|340|20
Cup lids, sleeve|sleeve|210|10
Paper straws, box of 250|box|385
Wooden forks, pack of 100|pack|260
Kraft food boxes, pack of 50|pack|1090
Pizza boxes 12 in, pack of 100|pack|2240
Paper carrier bags, pack of 250|pack|1875
Cling film 300 m|roll|640
Kitchen foil 75 m|roll|820
Baking parchment 50 m|roll|555
Piping bags, roll of 100|roll|930
Till rolls 80 mm, box of 20|box|1690
Date labels, roll of 500|roll|415`,
  },
  {
    name: 'Cleaning',
    skuPrefix: 'CLN',
    taxRateBp: STANDARD_TAX_RATE_BP,
    products: `Washing-up liquid 5 L|each|590
Dishwasher detergent 10 L|drum|2180
Rinse aid 5 L|each|1240
Surface sanitiser 750 ml|each|265|6
Oven cleaner 5 L|each|1370
Floor cleaner 5 L|each|780
Hand soap 5 L|each|845
Blue roll, pack of 6|pack|1150
Bin liners, box of 200|box|1420
Nitrile gloves, box of 100|box|640|10
Scouring pads, pack of 10|pack|235
Microfibre cloths, pack of 10|pack|590
Mop head|each|315
Coffee machine cleaner 900 g|tub|1480`,
  },
];

/** `name | phone | credit limit in cents | days to pay`, one customer a line. */
export const SAMPLE_CUSTOMERS = `Harbour Street Café|(202) 555-0148|400000|30
Northgate Bakery|(202) 555-0112|800000|30
Lakeside Hotel|(202) 555-0175|1500000|45
Corner Deli|(202) 555-0133|300000|14
Olive Tree Bistro|(202) 555-0190|600000|30
Station Kiosk|(202) 555-0107|0|30
Mill Lane School|(202) 555-0161|900000|30
Golden Lotus Kitchen|(202) 555-0124|500000|14
Trattoria Bellini|(202) 555-0186|700000|30
The Copper Kettle|(202) 555-0159|350000|14
Riverside Care Home|(202) 555-0141|1000000|45
Señor Taco Truck|(202) 555-0118|0|30
Fernhill Golf and Country Club Catering|(202) 555-0197|1200000|30
Bean There Coffee|(202) 555-0102|300000|7`;

export function getEmailDomain(companyName: string): string {
  return `${foldText(companyName).split(' ').slice(0, 2).join('')}.example`;
}
