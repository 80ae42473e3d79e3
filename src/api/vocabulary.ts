/** The closed lists that the app, the server and the command line share. Free of zod, so the app can load them. */

/** A decimal number written out, such as `"3.05"`. Money is never a float. */
export type Amount = string;
/** A calendar day, `YYYY-MM-DD`. */
export type Day = string;
/** A moment in UTC, as `Date.toISOString` writes it. */
export type Instant = string;

export const LANGUAGES = ['en', 'ms', 'zh'] as const;
export const ROLES = ['dealer', 'admin'] as const;
export const MARKETS = ['JP', 'UK'] as const;
export const CURRENCIES = ['JPY', 'GBP'] as const;
export const BODIES = ['saloon', 'suv', 'mpv'] as const;
export const FUELS = ['petrol', 'diesel', 'hybrid', 'electric'] as const;
export const REGIONS = ['peninsular', 'sabah', 'sarawak', 'labuan', 'langkawi', 'pangkor'] as const;
export const OWNERS = ['individual', 'company'] as const;
export const ROAD_TAX_CLASSES = ['saloon', 'non-saloon'] as const;
export const LOAN_METHODS = ['reducing', 'flat'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Role = (typeof ROLES)[number];
export type Market = (typeof MARKETS)[number];
export type Currency = (typeof CURRENCIES)[number];
export type Body = (typeof BODIES)[number];
export type Fuel = (typeof FUELS)[number];
export type Region = (typeof REGIONS)[number];
export type Owner = (typeof OWNERS)[number];
export type RoadTaxClass = (typeof ROAD_TAX_CLASSES)[number];
export type LoanMethod = (typeof LOAN_METHODS)[number];

export const CURRENCY_OF = { JP: 'JPY', UK: 'GBP' } as const satisfies Record<Market, Currency>;
export const MARKET_OF = { JPY: 'JP', GBP: 'UK' } as const satisfies Record<Currency, Market>;
/** How many units of a currency its rate is quoted for. */
export const RATE_UNIT = { JPY: 100, GBP: 1 } as const satisfies Record<Currency, number>;

/** Every line of a priced car, in the order in which it is printed. */
export const LINE_KEYS = [
  'vehiclePrice',
  'freightCost',
  'shippingInsurance',
  'cif',
  'customsValue',
  'importDuty',
  'landedCost',
  'exciseDuty',
  'salesTax',
  'totalTax',
  'dutyPaidCost',
  'exchangeDifference',
  'otherCosts',
  'margin',
  'sellingPrice',
  'roadTax',
  'basicPremium',
  'ncdDiscount',
  'windscreenCover',
  'specialPerilsCover',
  'insuranceServiceTax',
  'stampDuty',
  'otrInsurance',
  'serviceCharge',
  'otrFees',
  'otrTotal',
  'downPayment',
  'loanAmount',
  'monthlyInstalment',
] as const;
export type LineKey = (typeof LINE_KEYS)[number];

export const WARNING_CODES = [
  'manual_rate',
  'stale_rate',
  'rate_unit',
  'low_price',
  'cc_from_catalogue',
  'cc_on_band_edge',
  'body_assumed',
  'permit_age',
  'sample_bands',
  'local_taxes_not_added',
  'island_cap_exceeded',
  'no_other_costs',
] as const;
export type WarningCode = (typeof WARNING_CODES)[number];
