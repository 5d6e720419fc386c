import { FRONT_ENTRANCE, LOADING_DOCK } from '@dev/simulator/defaultControllers';

import { filterControllers } from './filterControllers';

const CONTROLLERS = [FRONT_ENTRANCE, LOADING_DOCK];

it.each([
  'a13f',
  'A1:3F',
  'a1-3f',
  '024c.5710.a13f',
  ' a1 3f\n',
  'FRONT',
  'front entrance',
  'éntrance',
])('finds one controller for %j', (query) => {
  expect(filterControllers(CONTROLLERS, query)).toEqual([FRONT_ENTRANCE]);
});

it.each(['', ' ', '02:4c:'])('keeps every controller for %j', (query) => {
  expect(filterControllers(CONTROLLERS, query)).toEqual(CONTROLLERS);
});

it.each(['garage', '.*', '('])('finds nothing for %j', (query) => {
  expect(filterControllers(CONTROLLERS, query)).toEqual([]);
});
