import type { Market } from '../../api/vocabulary';
import { Decimal } from './decimal';
import type { Band, Job } from './job';
import { given, Missing, type Maybe } from './missing';
import { worked, type Sheet } from './sheet';

/** What follows from the price, in the market's currency. */
export interface Purchase {
  price: Maybe<Decimal>;
  netPrice: Maybe<Decimal>;
  band: Maybe<Band>;
  freight: Maybe<Decimal>;
  insurance: Maybe<Decimal>;
  /** Net price, freight and insurance together. */
  outlay: Maybe<Decimal>;
  dutyRatePct: Maybe<Decimal>;
  localTaxes: Maybe<boolean>;
}

export function bandFor(netPrice: Decimal, market: Market, bands: readonly Band[]): Band | undefined {
  return bands.find(
    (band) => band.market === market && netPrice.gte(band.minPrice) && netPrice.lt(band.maxPrice),
  );
}

export function purchaseAt(price: Maybe<Decimal>, job: Job): Purchase {
  const netPrice = given({ price, divisor: job.vatDivisor }, (p) => p.price.div(p.divisor));
  const band = given(
    { netPrice },
    (p) => bandFor(p.netPrice, job.inputs.market, job.bands) ?? new Missing('band'),
  );
  const typedOrBand = (name: 'freight' | 'insurance' | 'dutyRatePct') =>
    job.figure(name) ?? given({ band }, (p) => new Decimal(p.band[name]));
  const freight = typedOrBand('freight');
  const insurance = typedOrBand('insurance');

  return {
    price,
    netPrice,
    band,
    freight,
    insurance,
    outlay: given({ netPrice, freight, insurance }, (p) => p.netPrice.plus(p.freight).plus(p.insurance)),
    dutyRatePct: typedOrBand('dutyRatePct'),
    localTaxes: job.ask('localTaxes') ?? (band instanceof Missing || band.localTaxes),
  };
}

/** Adds CIF and its three parts, and gives CIF. */
export function addCif(sheet: Sheet, purchase: Purchase, job: Job): Maybe<Decimal> {
  const { currency, unit } = job;
  const convert = (foreign: Maybe<Decimal>, rule: 'converted' | 'cif' = 'converted') =>
    given({ foreign, rate: job.rate }, (p) =>
      worked(p.foreign.times(p.rate).div(unit), rule, { ...p, currency, unit }),
    );

  sheet.add(
    'vehiclePrice',
    given(
      { net: convert(purchase.netPrice), price: purchase.price, divisor: job.vatDivisor },
      ({ net, ...vat }) =>
        vat.divisor.eq(1) ? net : worked(net.amount, 'convertedLessVat', { ...net.operands, ...vat }),
    ),
  );
  sheet.add('freightCost', convert(purchase.freight));
  sheet.add('shippingInsurance', convert(purchase.insurance));
  return sheet.add('cif', convert(purchase.outlay, 'cif'));
}
