import { app } from './app';
import { auth } from './auth';
import { billing } from './billing';
import { booking } from './booking';
import { checkin } from './checkin';
import { common } from './common';
import { documents } from './documents';
import { home } from './home';
import { knowledge } from './knowledge';
import { pets } from './pets';
import { plans } from './plans';
import { practice } from './practice';
import { records } from './records';
import { reminders } from './reminders';
import { settings } from './settings';
import { vaccinations } from './vaccinations';

export const en = {
  app,
  auth,
  billing,
  booking,
  checkin,
  common,
  documents,
  home,
  knowledge,
  pets,
  plans,
  practice,
  records,
  reminders,
  settings,
  vaccinations,
};
