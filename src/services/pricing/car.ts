import type { InputName, Inputs, Warning } from '../../api/quote/shapes';
import type { Tariff } from '../../api/tariff/shapes';
import type { Body, Fuel } from '../../api/vocabulary';
import { engineJustBelow, versionsOf } from './catalogue';
import { Decimal } from './decimal';
import { given, Missing, type Maybe } from './missing';

/** An input's value, undefined if it was left empty, or Missing if it could not be read. */
export type Ask = <Name extends InputName>(name: Name) => Maybe<Inputs[Name]>;

/** The car as the tax tables see it. */
export interface Car {
  body: Maybe<Body>;
  fuel: Maybe<Fuel>;
  engineCc: Maybe<number>;
  motorKw: Maybe<Decimal>;
  /** What was assumed along the way. */
  warnings: Warning[];
}

export function identifyCar(inputs: Inputs, ask: Ask, tariff: Tariff): Car {
  const versions = versionsOf(inputs.make, inputs.model);
  const typedCc = inputs.engineCc;
  const onEdge = typedCc !== undefined && isExciseEdge(typedCc, tariff);
  const exact = onEdge ? engineJustBelow(typedCc, versions, inputs.fuel) : undefined;
  const version = exact ?? versions.find(({ engineCc }) => engineCc === typedCc) ?? versions[0];
  const fuel = ask('fuel') ?? version?.fuel ?? 'petrol';

  const warnings: Warning[] = [];
  if (fuel !== 'electric') {
    const typed = String(typedCc);
    if (exact) warnings.push({ code: 'cc_from_catalogue', operands: { typed, cc: String(exact.engineCc) } });
    else if (onEdge) warnings.push({ code: 'cc_on_band_edge', operands: { typed } });
    if (!inputs.body && !version) warnings.push({ code: 'body_assumed' });
  }

  return {
    body: ask('body') ?? version?.body ?? 'saloon',
    fuel,
    engineCc: exact?.engineCc ?? typedCc ?? new Missing('engineCc'),
    motorKw: given({ kw: inputs.motorKw ?? new Missing('motorKw') }, ({ kw }) => new Decimal(kw)),
    warnings,
  };
}

function isExciseEdge(cc: number, tariff: Tariff): boolean {
  return Object.values(tariff.duty.excise).some((rows) => rows.some((row) => row.fromCc === cc));
}
