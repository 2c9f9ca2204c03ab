import { hex } from '@scure/base';
import { v4 } from 'uuid';

export const newId = ({ crypto }) => v4({ random: crypto.randomBytes(16) });

export const randomHex = ({ crypto }, bytes) =>
  hex.encode(crypto.randomBytes(bytes));
