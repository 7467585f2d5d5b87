import type { ClockService } from '../../src/services/clock';
import type {
  AlertAccess,
  NotificationsService,
  TapListener,
} from '../../src/services/notifications';
import type { Alert } from '../../src/types/alert';

type Options = { clock: ClockService; allowed: boolean };

/** Keeps alerts in a list, and lets the clock decide which of them have rung. */
export function createNotificationsStandIn({ clock, allowed }: Options) {
  const waiting = new Map<string, Alert>();
  const onShow = new Set<string>();
  const fired: Alert[] = [];
  let access: AlertAccess = allowed ? 'exact' : 'none';
  let grantsWhenAsked = false;
  let tapListener: TapListener | undefined;
  let unheardTap: Alert | undefined;

  const soonestFirst = () => [...waiting.values()].sort((a, b) => a.at - b.at);

  function ringWhatIsDue(): void {
    for (const alert of soonestFirst().filter(({ at }) => at <= clock.now())) {
      waiting.delete(alert.id);
      onShow.add(alert.id);
      fired.push(alert);
    }
  }

  const service: NotificationsService = {
    async requestPermission() {
      if (grantsWhenAsked) access = 'exact';
      return access !== 'none';
    },
    access: async () => access,
    ids: async () => [...waiting.keys(), ...onShow],
    async schedule(alert) {
      ringWhatIsDue();
      if (alert.at <= clock.now()) throw new Error('An alert must be in the future.');
      waiting.set(alert.id, alert);
    },
    async cancel(id) {
      ringWhatIsDue();
      waiting.delete(id);
      onShow.delete(id);
    },
    onTap(listener) {
      tapListener = listener;
      if (unheardTap) listener(unheardTap.subject);
      unheardTap = undefined;
      return () => {
        tapListener = undefined;
      };
    },
    openSettings: async () => undefined,
    openExactAlarmSettings: async () => undefined,
  };

  return {
    ...service,
    /** The alerts that have yet to ring, soonest first. */
    scheduled() {
      ringWhatIsDue();
      return soonestFirst();
    },
    /** Every alert that has rung, even if it was cleared afterwards. */
    fired() {
      ringWhatIsDue();
      return [...fired];
    },
    /** A tap while the app is closed is reported once it has opened. */
    tap(alert: Alert) {
      if (tapListener) tapListener(alert.subject);
      else unheardTap = alert;
    },
    /** As if the user had changed it in the phone's settings. */
    setAccess(chosen: AlertAccess) {
      access = chosen;
    },
    /** As on a phone whose user has not been asked yet, and will say yes. */
    resetPermission() {
      access = 'none';
      grantsWhenAsked = true;
    },
  };
}
