import type { profiles as english } from '../en/profiles';
import type { Translation } from '../types';

export const profiles: Translation<typeof english> = {};
