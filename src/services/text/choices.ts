import type { Body, Fuel, LoanMethod, Market, Owner, Region, RoadTaxClass } from '../../api/vocabulary';
import { Problem, type Reading } from './problem';
import { bareName } from './tidy';

/** A reader of one choice, given each option's other names. */
function choice<Option extends string>(otherNames: Record<Option, string[]>) {
  const options = Object.keys(otherNames) as Option[];
  const byName = new Map(
    options.flatMap((option) =>
      [option, ...otherNames[option]].map((name) => [bareName(name), option] as const),
    ),
  );
  return (typed: string): Reading<Option> =>
    byName.get(bareName(typed)) ?? new Problem('not_a_choice', { options: options.join(', ') });
}

export const readMarket = choice<Market>({
  JP: ['Japan', 'Jepun', 'JPN', 'JPY', '日本'],
  UK: ['United Kingdom', 'GB', 'Britain', 'GBP', '英国'],
});

export const readBody = choice<Body>({ saloon: ['sedan', 'hatchback', 'coupe', '轿车'], suv: [], mpv: [] });

export const readFuel = choice<Fuel>({
  petrol: ['gasoline', '汽油'],
  diesel: ['柴油'],
  hybrid: ['hibrid', 'HEV', 'PHEV', '混合动力'],
  electric: ['elektrik', 'EV', 'BEV', '电动'],
});

export const readRegion = choice<Region>({
  peninsular: [
    'Peninsular Malaysia',
    'Peninsula',
    'West Malaysia',
    'Semenanjung',
    'Semenanjung Malaysia',
    '西马',
  ],
  sabah: ['沙巴'],
  sarawak: ['砂拉越'],
  labuan: ['纳闽'],
  langkawi: ['浮罗交怡', '兰卡威'],
  pangkor: ['邦咯岛'],
});

export const readOwner = choice<Owner>({
  individual: ['private', 'individu', '个人'],
  company: ['syarikat', '公司'],
});

export const readRoadTaxClass = choice<RoadTaxClass>({
  saloon: ['sedan', '轿车'],
  'non-saloon': ['bukan saloon', '非轿车'],
});

export const readLoanMethod = choice<LoanMethod>({ reducing: ['reducing balance'], flat: ['flat rate'] });

const readYesOrNo = choice({
  yes: ['y', 'true', '1', 'on', 'ya', '是'],
  no: ['n', 'false', '0', 'off', 'tidak', '否'],
});

export function readSwitch(typed: string): Reading<boolean> {
  const answer = readYesOrNo(typed);
  return answer instanceof Problem ? answer : answer === 'yes';
}

export const writeSwitch = (on: boolean): string => (on ? 'yes' : 'no');
