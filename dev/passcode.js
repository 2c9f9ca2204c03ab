export const TEST_PASSCODE = '2468';
