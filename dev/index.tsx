import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { App } from '../App';
import type { Services } from '../src/services/services';
import { openPreviewDatabase } from './database';
import { createStandIns } from './standIns';
import { createRunningClock } from './standIns/clock';
import { browserFiles } from './standIns/files';
import { TypedTimePicker } from './standIns/TypedTimePicker';

const options = new URLSearchParams(window.location.search);
const clock = createRunningClock(options.get('now'));

const services: Services = {
  ...createStandIns({ clock, deny: options.get('deny')?.split(',') ?? [] }),
  openDatabase: () => openPreviewDatabase(options.get('data'), clock),
  files: browserFiles,
  newId: randomUUID,
  clock,
  TimePicker: TypedTimePicker,
};

registerRootComponent(() => <App services={services} />);
