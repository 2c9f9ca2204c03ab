export const logCrashSink = {
  send: async report => console.error('Crash report', JSON.stringify(report)),
};
