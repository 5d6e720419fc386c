import type { editors as english } from '../en/editors';
import type { Translation } from '../types';

export const editors: Translation<typeof english> = {};
