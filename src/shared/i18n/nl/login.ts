import type { login as english } from '../en/login';
import type { Translation } from '../types';

export const login: Translation<typeof english> = {};
