import type { apply as english } from '../en/apply';
import type { Translation } from '../types';

export const apply: Translation<typeof english> = {};
