import type { Body, Fuel } from '../../api/vocabulary';

export interface Vehicle {
  make: string;
  model: string;
  variant: string;
  chassisCode: string;
  /** Null for an electric car. */
  engineCc: number | null;
  body: Body;
  fuel: Fuel;
  /** Whether the engine size was seen in a published source. */
  ccSourced: boolean;
}

type Row = [string, string, string, string, number | null, Body, Fuel, boolean];

const ROWS: Row[] = [
  ['Toyota', 'Alphard', '2.5 (30 series)', 'AGH30W', 2493, 'mpv', 'petrol', true],
  ['Toyota', 'Alphard', '3.5 (30 series)', 'GGH30W', 3456, 'mpv', 'petrol', true],
  ['Toyota', 'Alphard', '2.5 Z (40 series)', 'AGH40W', 2493, 'mpv', 'petrol', false],
  ['Toyota', 'Alphard', '2.5 Hybrid (40 series)', 'AAHH40W', 2487, 'mpv', 'hybrid', false],
  ['Toyota', 'Vellfire', '2.5 (30 series)', 'AGH30W', 2493, 'mpv', 'petrol', true],
  ['Toyota', 'Vellfire', '3.5 (30 series)', 'GGH30W', 3456, 'mpv', 'petrol', true],
  ['Toyota', 'Vellfire', '2.4 turbo Z Premier', 'TAHA40W', 2393, 'mpv', 'petrol', true],
  ['Toyota', 'Harrier', '2.0', 'MXUA80', 1986, 'suv', 'petrol', true],
  ['Toyota', 'Harrier', '2.5 Hybrid', 'AXUH80', 2487, 'suv', 'hybrid', false],
  ['Toyota', 'Voxy', '2.0 (80 series)', 'ZRR80', 1986, 'mpv', 'petrol', true],
  ['Toyota', 'Voxy', '2.0 (90 series)', 'MZRA90W', 1986, 'mpv', 'petrol', false],
  ['Toyota', 'Noah', '2.0 (90 series)', 'MZRA90W', 1986, 'mpv', 'petrol', false],
  ['Toyota', 'Voxy', '1.8 Hybrid', 'ZWR90W', 1797, 'mpv', 'hybrid', false],
  ['Toyota', 'Noah', '1.8 Hybrid', 'ZWR90W', 1797, 'mpv', 'hybrid', false],
  ['Toyota', 'GR Yaris', '1.6 RZ', 'GXPA16', 1618, 'saloon', 'petrol', true],
  ['Toyota', 'GR86', '2.4', 'ZN8', 2387, 'saloon', 'petrol', false],
  ['Toyota', 'GR Supra', '3.0', 'DB02', 2997, 'saloon', 'petrol', false],
  ['Toyota', 'Crown', '2.5 Hybrid', 'AZSH20', 2487, 'saloon', 'hybrid', false],
  ['Toyota', 'Land Cruiser 300', '3.5 petrol', 'VJA300W', 3444, 'suv', 'petrol', false],
  ['Toyota', 'Land Cruiser Prado', '2.8 diesel', 'GDJ150W', 2754, 'suv', 'diesel', false],
  ['Lexus', 'RX300', '2.0 turbo', 'AGL20W', 1998, 'suv', 'petrol', true],
  ['Lexus', 'RX350', '2.4 turbo', 'TALA15', 2393, 'suv', 'petrol', true],
  ['Lexus', 'RX350h', '2.5 Hybrid', 'AALH10', 2487, 'suv', 'hybrid', true],
  ['Lexus', 'RX500h', '2.4 turbo Hybrid', 'TALH17', 2393, 'suv', 'hybrid', true],
  ['Lexus', 'NX300', '2.0 turbo', 'AGZ10', 1998, 'suv', 'petrol', false],
  ['Lexus', 'NX250', '2.5', 'AAZA20', 2487, 'suv', 'petrol', false],
  ['Lexus', 'NX350', '2.4 turbo', 'TAZA25', 2393, 'suv', 'petrol', true],
  ['Lexus', 'NX350h', '2.5 Hybrid', 'AAZH20', 2487, 'suv', 'hybrid', true],
  ['Lexus', 'UX200', '2.0', 'MZAA10', 1986, 'suv', 'petrol', true],
  ['Lexus', 'LM500h', '2.4 turbo Hybrid', 'TAWH15W', 2393, 'mpv', 'hybrid', false],
  ['Lexus', 'LM350h', '2.5 Hybrid', '', 2487, 'mpv', 'hybrid', false],
  ['Lexus', 'LX600', '3.5', 'VJA310W', 3444, 'suv', 'petrol', false],
  ['Honda', 'Civic Type R', 'FK8', 'FK8', 1996, 'saloon', 'petrol', true],
  ['Honda', 'Civic Type R', 'FL5', 'FL5', 1996, 'saloon', 'petrol', true],
  ['Honda', 'Stepwgn', '1.5 turbo', 'RP6', 1496, 'mpv', 'petrol', true],
  ['Honda', 'Stepwgn', '2.0 e:HEV', 'RP8', 1993, 'mpv', 'hybrid', false],
  ['Honda', 'Odyssey', '2.4', 'RC1', 2356, 'mpv', 'petrol', false],
  ['Honda', 'N-Box', '660', 'JF3', 658, 'saloon', 'petrol', false],
  ['Nissan', 'Serena', '1.2 e-Power', 'HFC27', 1198, 'mpv', 'hybrid', false],
  ['Nissan', 'GT-R', '3.8', 'R35', 3799, 'saloon', 'petrol', false],
  ['Mazda', 'MX-5 RF', '2.0', 'NDERC', 1998, 'saloon', 'petrol', true],
  ['Suzuki', 'Jimny Sierra', '1.5', 'JB74W', 1460, 'suv', 'petrol', false],
  ['Mercedes-Benz', 'A180', '1.3', 'W177', 1332, 'saloon', 'petrol', false],
  ['Mercedes-Benz', 'A200', '1.3', 'W177', 1332, 'saloon', 'petrol', false],
  ['Mercedes-Benz', 'A250', '2.0', 'W177', 1991, 'saloon', 'petrol', false],
  ['Mercedes-Benz', 'AMG A45 S', '2.0', 'W177', 1991, 'saloon', 'petrol', true],
  ['Mercedes-Benz', 'AMG CLA35', '2.0', 'C118', 1991, 'saloon', 'petrol', false],
  ['Mercedes-Benz', 'AMG CLA45 S', '2.0', 'C118', 1991, 'saloon', 'petrol', false],
  ['Mercedes-Benz', 'C200', '1.5', 'W206', 1496, 'saloon', 'hybrid', false],
  ['Mercedes-Benz', 'E300', '2.0 coupe', 'C238', 1991, 'saloon', 'petrol', true],
  ['Mercedes-Benz', 'GLC300', '2.0', 'X253', 1991, 'suv', 'petrol', false],
  ['Mercedes-Benz', 'AMG GLC43', '3.0', 'X253', 2996, 'suv', 'petrol', false],
  ['Mercedes-Benz', 'AMG G63', '4.0', 'W463', 3982, 'suv', 'petrol', false],
  ['BMW', '320i', '2.0', 'G20', 1998, 'saloon', 'petrol', false],
  ['BMW', '530e', '2.0 PHEV', 'G30', 1998, 'saloon', 'hybrid', false],
  ['BMW', 'M3 Competition', '3.0', 'G80', 2993, 'saloon', 'petrol', false],
  ['BMW', 'M4 Competition', '3.0', 'G82', 2993, 'saloon', 'petrol', false],
  ['Mini', 'Cooper S', '2.0', 'XR20MW', 1998, 'saloon', 'petrol', true],
  ['Porsche', 'Macan', '2.0', '95B', 1984, 'suv', 'petrol', false],
  ['Porsche', 'Cayenne', '3.0', '9YA', 2995, 'suv', 'petrol', false],
  ['Porsche', '911 Carrera', '3.0', '992', 2981, 'saloon', 'petrol', false],
  ['Porsche', 'Taycan', '4S', 'J1', null, 'saloon', 'electric', false],
  ['Land Rover', 'Defender 110', 'P300', 'L663', 1997, 'suv', 'petrol', false],
  ['Land Rover', 'Range Rover', 'P400', 'L460', 2996, 'suv', 'hybrid', false],
  ['Land Rover', 'Range Rover Sport', 'P400', 'L461', 2996, 'suv', 'hybrid', false],
  ['Land Rover', 'Range Rover', 'P530', 'L460', 4395, 'suv', 'petrol', false],
];

/** Cars that are commonly imported. The list is model-labelled. */
export const VEHICLES: readonly Vehicle[] = ROWS.map(
  ([make, model, variant, chassisCode, engineCc, body, fuel, ccSourced]) => ({
    make,
    model,
    variant,
    chassisCode,
    engineCc,
    body,
    fuel,
    ccSourced,
  }),
);
