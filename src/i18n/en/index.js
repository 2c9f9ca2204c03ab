import { invalid } from './invalid';

export const en = { invalid };
