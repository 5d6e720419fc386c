import { apply } from './en/apply';
import { common } from './en/common';
import { discovery } from './en/discovery';
import { editors } from './en/editors';
import { guide } from './en/guide';
import { history } from './en/history';
import { login } from './en/login';
import { overview } from './en/overview';
import { profiles } from './en/profiles';
import { review } from './en/review';
import { settings } from './en/settings';
import { shell } from './en/shell';

export const ENGLISH_MESSAGES = {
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
