import { alerts } from './alerts';
import { backup } from './backup';
import { basket } from './basket';
import { bath } from './bath';
import { calendar } from './calendar';
import { checkIn } from './checkIn';
import { common, form, tabs, time, trouble } from './common';
import { focus } from './focus';
import { history } from './history';
import { more } from './more';
import { ramble } from './ramble';
import { reflect } from './reflect';
import { reminders } from './reminders';
import { rollover } from './rollover';
import { routines } from './routines';
import { settings } from './settings';
import { tasks } from './tasks';
import { today } from './today';
import { welcome } from './welcome';
import { widgets } from './widgets';

export const en = {
  alerts,
  backup,
  basket,
  bath,
  calendar,
  checkIn,
  common,
  focus,
  form,
  history,
  more,
  ramble,
  reflect,
  reminders,
  rollover,
  routines,
  settings,
  tabs,
  tasks,
  time,
  today,
  trouble,
  welcome,
  widgets,
};
