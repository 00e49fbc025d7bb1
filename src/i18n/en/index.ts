import { account } from './account';
import { common } from './common';
import { places } from './places';
import { schedule } from './schedule';
import { work } from './work';

export const en = { ...account, ...common, ...places, ...schedule, ...work };
