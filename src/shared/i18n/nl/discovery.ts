import type { discovery as english } from '../en/discovery';
import type { Translation } from '../types';

export const discovery: Translation<typeof english> = {};
