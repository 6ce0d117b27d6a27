import { applySelectedFields, INITIAL_APPEARANCE } from './text-appearance';

const [BLACK, WHITE, RED, YELLOW, NAVY] = ['#000000', '#FFFFFF', '#FF383C', '#FFE600', '#14235C'];

it.each([
  [{}, { textColor: YELLOW }, { shadowColor: BLACK }],
  [{}, { textColor: BLACK }, { shadowColor: null }],
  [{}, { shadowColor: null }, { shadowColor: null }],
  [{}, { bgColor: RED }, { textColor: WHITE, shadowColor: null }],
  [{}, { bgColor: WHITE }, { textColor: BLACK, shadowColor: null }],
  [{}, { bgColor: YELLOW }, { textColor: BLACK }],
  [{}, { bgColor: WHITE, textColor: YELLOW }, { textColor: YELLOW }],
  [{ textColor: BLACK }, { bgColor: NAVY }, { textColor: WHITE }],
  [{ shadowColor: RED }, { bgColor: NAVY }, { shadowColor: RED }],
])('gives a text with %j, after the selection of %j, %j', (base, selected, expected) => {
  expect(applySelectedFields({ ...INITIAL_APPEARANCE, ...base }, selected)).toMatchObject(expected);
});
