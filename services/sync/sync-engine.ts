import { ApiError, getErrorCode } from '@/api/errors';
import { subscribeToCommits } from '@/db/commits';
import { getSetting } from '@/db/settings';
import { DatabaseBusyError, deferWhileBusy } from '@/db/transaction';
import { getBoundSession } from '@/services/account/account-binding';
import { refreshAccount } from '@/services/account/refresh-account';
import type { Dependencies, ServerContext } from '@/types/dependencies';
import type { Unsubscribe } from '@/types/platform';
import type { SyncPhase, SyncProgress, SyncStatus } from '@/types/sync';

import { getBackoffMs } from './backoff';
import { type SignalContext, subscribeToChanges } from './change-signal';
import { hasUnfinishedWork, runSync } from './run-sync';

type EngineContext = ServerContext & SignalContext & Pick<Dependencies, 'network'>;

const DEBOUNCE_MS = 100;
const SEND_TIMEOUT_MS = 2500;
const REQUEST_TIMEOUT_MS = 30_000;
const MAX_REQUEST_TIMEOUT_MS = 10 * 60 * 1000;

/** Decides when `runSync` runs, and runs one at a time. */
export class SyncEngine {
  private readonly context: EngineContext;
  private readonly onStatusChange: (status: SyncStatus) => void;
  private readonly proRequiredListeners = new Set<() => void>();

  private phase: SyncPhase = 'idle';
  private isOnline = true;
  /** The session that the engine syncs for. `null` while it is stopped or may not sync. */
  private sessionId: string | null = null;
  private failureCount = 0;
  /** The end of Pro at the last 403. A different value is a reason to try again. */
  private refusedProUntil: string | null = null;

  private currentRun: Promise<void> | null = null;
  private nextRun: Promise<void> | null = null;
  private abortController = new AbortController();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribeFromChanges: Unsubscribe | undefined;

  constructor(context: EngineContext, onStatusChange: (status: SyncStatus) => void) {
    this.context = context;
    this.onStatusChange = onStatusChange;
  }

  /** Follows the session, local edits and the network until the returned function is called. */
  start(): Unsubscribe {
    const { database, network } = this.context;
    const subscriptions = [
      network.subscribe((isOnline) => this.handleNetworkChange(isOnline)),
      subscribeToCommits(database, () => this.handleCommit()),
    ];
    this.handleCommit();

    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.switchSession(null);
    };
  }

  /** Call it on foreground: the system may have dropped the socket without a close event. */
  reconnect(): void {
    this.unsubscribeFromChanges?.();
    clearTimeout(this.timer);
    if (!this.canSync()) return this.setPhase(this.sessionId ? 'offline' : 'idle');

    this.unsubscribeFromChanges = subscribeToChanges(this.context, () => void this.syncNow());
    void this.syncNow();
  }

  /** Resolves when a run that began after this call has ended. It never rejects. */
  syncNow(): Promise<void> {
    if (!this.canSync()) return Promise.resolve();
    if (this.currentRun) {
      this.nextRun ??= this.currentRun.then(() => {
        this.nextRun = null;
        return this.syncNow();
      });
      return this.nextRun;
    }

    this.currentRun = this.executeRun().finally(() => {
      this.currentRun = null;
      // An edit may have been saved after the push.
      if (this.canSync() && this.phase === 'idle') this.handleCommit();
    });
    return this.currentRun;
  }

  /** Like `syncNow`, but a slow server delays sending by `SEND_TIMEOUT_MS` at most. */
  syncBeforeSend(): Promise<void> {
    if (this.phase === 'proRequired') return Promise.resolve();
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, SEND_TIMEOUT_MS);
      void this.syncNow().then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }

  subscribeToProRequired(listener: () => void): Unsubscribe {
    this.proRequiredListeners.add(listener);
    return () => void this.proRequiredListeners.delete(listener);
  }

  private canSync(): boolean {
    return this.sessionId !== null && this.isOnline;
  }

  private setPhase(phase: SyncPhase, progress: SyncProgress | null = null): void {
    this.phase = phase;
    this.onStatusChange({ phase, progress });
  }

  private scheduleRun(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.syncNow(), delayMs);
  }

  /** A restore interrupted the run. That is no failure, so the phase stays `syncing`. */
  private deferRun(): void {
    deferWhileBusy(this.context.database, () => void this.syncNow());
  }

  private restart(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
    this.failureCount = 0;
    this.reconnect();
  }

  private switchSession(sessionId: string | null): void {
    this.sessionId = sessionId;
    this.restart();
  }

  private handleNetworkChange(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.restart();
  }

  private handleCommit(): void {
    const { database } = this.context;
    const sessionId = getBoundSession(database)?.id ?? null;
    if (sessionId !== this.sessionId) return this.switchSession(sessionId);
    if (!this.canSync() || this.currentRun) return;

    const isRunDue =
      this.phase === 'proRequired'
        ? getSetting(database, 'accountProUntil') !== this.refusedProUntil
        : hasUnfinishedWork(database);
    if (isRunDue) this.scheduleRun(DEBOUNCE_MS);
  }

  private async executeRun(): Promise<void> {
    const { signal } = this.abortController;
    clearTimeout(this.timer);
    this.setPhase('syncing');
    try {
      await runSync(this.context, {
        signal,
        // A page that is too large for a slow connection needs a longer timeout on each retry.
        timeoutMs: Math.min(REQUEST_TIMEOUT_MS * 2 ** this.failureCount, MAX_REQUEST_TIMEOUT_MS),
        onProgress: (progress) => {
          if (!signal.aborted) this.setPhase('syncing', progress);
        },
      });
      if (signal.aborted) return;
      this.failureCount = 0;
      this.setPhase('idle');
    } catch (error) {
      // Whatever aborted the run, a 401 included, has set the phase.
      if (signal.aborted) return;
      if (getErrorCode(error) === 'pro_required') await this.handleProRequired(signal);
      else if (error instanceof DatabaseBusyError) this.deferRun();
      else this.handleFailure(error);
    }
  }

  private async handleProRequired(signal: AbortSignal): Promise<void> {
    // If this fails, the stored end of Pro stays until the next run.
    await refreshAccount(this.context).catch(() => undefined);
    if (signal.aborted) return;
    const proUntil = getSetting(this.context.database, 'accountProUntil');
    const isChanged = proUntil !== this.refusedProUntil;
    this.refusedProUntil = proUntil;
    this.setPhase('proRequired');
    // The server may have accepted a purchase since it refused this run.
    if (isChanged) this.scheduleRun(DEBOUNCE_MS);
    this.proRequiredListeners.forEach((listener) => listener());
  }

  private handleFailure(error: unknown): void {
    if (!(error instanceof ApiError)) console.error('The sync run failed.', error);
    const retryAfterMs = (error instanceof ApiError ? (error.retryAfterSeconds ?? 0) : 0) * 1000;
    this.failureCount += 1;
    this.setPhase('failed');
    this.scheduleRun(Math.max(getBackoffMs(this.failureCount), retryAfterMs));
  }
}
