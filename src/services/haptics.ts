import { impactAsync, ImpactFeedbackStyle, notificationAsync, selectionAsync } from 'expo-haptics';

export type HapticsService = {
  /** A fruit was earned. */
  tick(): void;
  /** Something was picked up. */
  lift(): void;
  /** A drag reached a new place to drop. */
  snap(): void;
  /** A focus run reached its end. */
  timeUp(): void;
};

/** A phone that cannot vibrate rejects, and nothing should wait for one that can. */
function feel(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const phoneHaptics: HapticsService = {
  tick: () => feel(impactAsync(ImpactFeedbackStyle.Light)),
  lift: () => feel(impactAsync(ImpactFeedbackStyle.Medium)),
  snap: () => feel(selectionAsync()),
  timeUp: () => feel(notificationAsync()),
};
