import type { guide as english } from '../en/guide';
import type { Translation } from '../types';

export const guide: Translation<typeof english> = {};
