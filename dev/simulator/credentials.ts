/** Every login that the simulator, the testbed and the tests use. No real controller has one. */

export const TEST_LOGIN = { username: 'technician', password: 'open-the-door-400' };

export const WRONG_PASSWORD = 'wrong-password-001';

/** This and the following passwords satisfy the rules for a new controller password. */
export const NEW_PASSWORD = 'new-door-password-42';

export const SITE_PROFILE_PASSWORD = 'site-profile-password-7';

export const SHELL_CHARACTER_PASSWORD = ' a1 $(id) `id` "b" \'c\' \\n;|&*:# ';

export const NON_ASCII_PASSWORD = 'één-sleutel-門-€-2027';
