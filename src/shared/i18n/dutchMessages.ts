import { apply } from './nl/apply';
import { common } from './nl/common';
import { discovery } from './nl/discovery';
import { editors } from './nl/editors';
import { guide } from './nl/guide';
import { history } from './nl/history';
import { login } from './nl/login';
import { overview } from './nl/overview';
import { profiles } from './nl/profiles';
import { review } from './nl/review';
import { settings } from './nl/settings';
import { shell } from './nl/shell';

export const DUTCH_MESSAGES = {
  apply,
  common,
  discovery,
  editors,
  guide,
  history,
  login,
  overview,
  profiles,
  review,
  settings,
  shell,
};
