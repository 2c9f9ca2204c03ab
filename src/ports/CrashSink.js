/**
 * Where crash reports go. An entry point may hand one to App; without one, or
 * when sending fails, a report is dropped.
 *
 * send({ errorClass, frames, route, version })
 *   `frames` are code positions such as `index.bundle:1:2345`. A report never
 *   holds an error's message, which could quote a client's record.
 */
export {};
