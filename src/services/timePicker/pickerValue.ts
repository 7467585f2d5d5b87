import type { Time } from '../../types/time';

// The picker is told to work in UTC, since Hermes's Date can keep an old zone after travel.
export const PICKER_ZONE = 'UTC';

export function toPickerValue(time: Time): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

export function fromPickerValue(value: Date): Time {
  return value.toISOString().slice(11, 16);
}
