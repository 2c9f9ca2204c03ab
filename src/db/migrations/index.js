import { records } from './001-records';

// Each is a list of statements. A database's version is how many it has run.
export const MIGRATIONS = [records];

export const SCHEMA_VERSION = MIGRATIONS.length;
