export { createClientIndex } from './clientIndex';
export { FOLD_VERSION, fold, wordsOf } from './fold';
export { highlights } from './highlight';
export { searchKey } from './key';
export { MAX_QUERY_LENGTH } from './query';
