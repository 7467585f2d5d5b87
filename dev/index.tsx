import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { App } from '../App';
import type { Services } from '../src/services/services';
import { openPreviewDatabase } from './database';
import { readOptions, type Options } from './options';
import { createStandIns } from './standIns';
import { createRunningClock } from './standIns/clock';
import { browserFiles } from './standIns/files';
import { TypedTimePicker } from './standIns/TypedTimePicker';

function previewServices({ data, now, deny }: Options): Services {
  const clock = createRunningClock(now);
  return {
    ...createStandIns({ clock, deny }),
    openDatabase: () => openPreviewDatabase(data, clock),
    files: browserFiles,
    newId: randomUUID,
    reportError: console.error,
    clock,
    TimePicker: TypedTimePicker,
  };
}

const options = readOptions();
if (options.success) {
  const services = previewServices(options.data);
  registerRootComponent(() => <App services={services} />);
} else {
  document.body.textContent = options.error.issues
    .map(({ path, message }) => `${path[0]}: ${message}.`)
    .join(' ');
}
