import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Observable } from '@/domain/emitter';
import { toFailure } from '@/domain/failure';
import type { OnProgress } from '@/domain/progress';
import { Meter } from './Meter';
import { Entrance } from './motion';
import { Text } from './Text';
import { radius, space, themedStyles, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

interface ToastAction {
  label: string;
  run(): unknown;
  /** The only way back from a deletion. If another toast covers it, it returns afterwards. */
  isLastChance?: boolean;
}

/** The last one shows. */
const toasts = new Observable<{ message: string; action?: ToastAction }[]>([]);

export function showToast(message: string, action?: ToastAction): void {
  const covered = toasts.get().filter((toast) => toast.action?.isLastChance);
  toasts.set([...covered, { message, action }]);
}

export function clearToasts(): void {
  toasts.set([]);
}

function hideToast(): void {
  toasts.set(toasts.get().slice(0, -1));
}

/** Runs what a tap asked for, and tells the user if it fails. */
export function attempt(action: () => unknown): void {
  (async () => action())().catch((error: unknown) => {
    const failure = toFailure(error);
    if (failure.kind === 'unexpected') console.error(error);
    showToast(failure.message);
  });
}

let lastJobId = 0;
const jobs = new Observable<{ id: number; label: string; share: number }[]>([]);

/** Shows a meter where toasts appear, from the job's first report until it ends. */
export async function withMeter<Result>(
  label: string,
  job: (onProgress: OnProgress) => Promise<Result>,
): Promise<Result> {
  const id = ++lastJobId;
  const others = (): ReturnType<typeof jobs.get> => jobs.get().filter((each) => each.id !== id);
  try {
    return await job((share) =>
      jobs.set([...others(), { id, label, share }].sort((a, b) => a.id - b.id)),
    );
  } finally {
    jobs.set(others());
  }
}

function Jobs(): ReactElement[] {
  const styles = useStyles();
  return useSyncExternalStore(jobs.subscribe, jobs.get).map(({ id, label, share }) => (
    <Entrance key={id} style={styles.job}>
      <Meter label={label} share={share} />
    </Entrance>
  ));
}

/** Shows running jobs and the latest toast at the foot of its parent. */
export function ToastHost(): ReactElement {
  const styles = useStyles();
  const toast = useSyncExternalStore(toasts.subscribe, toasts.get).at(-1);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? 8000 : 4000);
    return () => clearTimeout(timer);
  }, [toast]);

  const action = toast?.action;
  return (
    <View style={styles.host}>
      <Jobs />
      <View role="status" style={styles.status}>
        {toast && (
          <Entrance style={styles.toast}>
            <Text variant="title" tone="ground" numberOfLines={3} style={styles.message}>
              {toast.message}
            </Text>
            {action && (
              <Touchable
                aria-label={action.label}
                style={styles.action}
                onPress={() => {
                  hideToast();
                  attempt(action.run);
                }}
              >
                <Text variant="legend" tone="ground" style={styles.actionLabel}>
                  {action.label}
                </Text>
              </Touchable>
            )}
          </Entrance>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
    pointerEvents: 'box-none',
  },
  status: { pointerEvents: 'box-none' },
  job: {
    marginBottom: space.xs,
    padding: space.lg,
    borderWidth: 1,
    borderRadius: radius.key,
    borderColor: colors.line,
    backgroundColor: colors.panel,
    pointerEvents: 'none',
  },
  toast: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.key,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    paddingHorizontal: space.lg,
    // In a browser a line that was cut off would show through padding.
    marginVertical: space.md,
    pointerEvents: 'none',
  },
  action: {
    maxWidth: '50%',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
