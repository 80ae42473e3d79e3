import { VEHICLES } from '../pricing/vehicles';
import { formReducer } from './form';

const typed = {
  market: 'JP',
  price: '3m',
  freight: '1',
  rate: '3.1',
  margin: '8%',
  customsValue: '9',
  region: 'sabah',
};
const after = (...events) => events.reduce(formReducer, { typed }).typed;
const switchTo = (market) => ({ type: 'marketSwitched', market });

test("clearing drops the car's figures and keeps the dealer's habits", () => {
  expect(after({ type: 'cleared' })).toEqual({ market: 'JP', rate: '3.1', margin: '8%', region: 'sabah' });
});

test('figures in the other currency are put aside, and return', () => {
  expect(after(switchTo('UK'))).toEqual({
    market: 'UK',
    margin: '8%',
    customsValue: '9',
    region: 'sabah',
    otherCosts: [],
  });
  expect(after(switchTo('UK'), switchTo('JP'))).toMatchObject(typed);
});

test("one model's engine and customs value never price another", () => {
  const picked = { type: 'vehiclePicked', vehicle: VEHICLES[0] };
  expect(after(picked)).toMatchObject({ engineCc: '2,493', body: 'mpv' });
  expect(after(picked).customsValue).toBeUndefined();
  expect(after(picked, { type: 'typed', field: 'model', text: 'Camry' }).engineCc).toBeUndefined();
});
