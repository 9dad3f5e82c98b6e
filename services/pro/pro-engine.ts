import { announceCommit, subscribeToCommits } from '@/db/commits';
import { deferWhileBusy } from '@/db/transaction';
import { refreshAccount } from '@/services/account/refresh-account';
import { getActiveSession } from '@/services/account/session';
import type { BillingStatus, PurchaseOutcome, StoreState } from '@/types/billing';
import type { Dependencies, ServerContext } from '@/types/dependencies';
import type { Unsubscribe } from '@/types/platform';
import type { IsoTimestamp } from '@/types/records';

import { getProUntil, isInFuture, saveStoreProUntil } from './pro-status';
import { submitChangedProof } from './submit-changed-proof';

type ProContext = ServerContext & Pick<Dependencies, 'billing'>;

/** `setTimeout` fires at once for a longer delay. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Keeps the stored end of Pro current. `Billing` has no change event, so it asks the store. */
export class ProEngine {
  private readonly context: ProContext;
  private readonly onStateChange: (state: Partial<StoreState>) => void;

  private sessionId: string | undefined;
  private proUntil: IsoTimestamp | null = null;
  private expiryTimer: ReturnType<typeof setTimeout> | undefined;

  private requestCount = 0;
  private appliedRequestNumber = 0;
  private runningRefreshCount = 0;
  private proofSubmission: Promise<void> = Promise.resolve();

  constructor(context: ProContext, onStateChange: (state: Partial<StoreState>) => void) {
    this.context = context;
    this.onStateChange = onStateChange;
  }

  /** Refreshes now, on each sign-in and when Pro ends, until the returned function is called. */
  start(): Unsubscribe {
    const { database } = this.context;
    this.sessionId = getActiveSession(database)?.id;
    const unsubscribe = subscribeToCommits(database, () => this.handleCommit());
    this.scheduleExpiry();
    void this.refresh();

    return () => {
      unsubscribe();
      clearTimeout(this.expiryTimer);
    };
  }

  /** Call it on foreground: timers are suspended in the background, so Pro may have ended. */
  recheck(): void {
    deferWhileBusy(this.context.database, () => {
      // Open queries compare the end of Pro with the clock only when they rerun.
      announceCommit(this.context.database);
      this.scheduleExpiry();
      void this.refresh();
    });
  }

  /** Asks the store, and submits a changed proof. A failure changes nothing and never rejects. */
  async refresh(): Promise<void> {
    this.runningRefreshCount += 1;
    this.onStateChange({ isRefreshing: true });
    const status = await this.loadStatus().catch(() => null);
    if (status) await this.queueProofSubmission(status);
    this.runningRefreshCount -= 1;
    this.onStateChange({ isRefreshing: this.runningRefreshCount > 0 });
  }

  /** `unconfirmed`: the store reported a purchase, but no active subscription after it. */
  async purchase(): Promise<PurchaseOutcome | 'unconfirmed'> {
    const outcome = await this.context.billing.purchase();
    if (outcome === 'cancelled') return outcome;

    const status = await this.loadStatus().catch(() => null);
    if (outcome === 'pending') return outcome;
    if (!status || !this.isActive(status)) return 'unconfirmed';
    // The purchase needs no server, so the caller does not wait for one.
    void this.refresh();
    return outcome;
  }

  /** Returns the store's status if it has an active subscription. It rejects if the store fails. */
  async restore(): Promise<BillingStatus | null> {
    const status = await this.context.billing.restore();
    // Numbered at its end, so that it outranks the checks that began while it ran.
    this.applyStatus(status, ++this.requestCount);
    return this.isActive(status) ? status : null;
  }

  private isActive(status: BillingStatus): boolean {
    return isInFuture(status.proUntil, this.context.clock.getNow());
  }

  private async loadStatus(): Promise<BillingStatus> {
    const requestNumber = ++this.requestCount;
    const status = await this.context.billing.getStatus();
    this.applyStatus(status, requestNumber);
    return status;
  }

  /** A slow check from before a purchase must not overwrite the answer to a later one. */
  private applyStatus(status: BillingStatus, requestNumber: number): void {
    if (requestNumber < this.appliedRequestNumber) return;
    this.appliedRequestNumber = requestNumber;
    const { database, clock } = this.context;
    deferWhileBusy(database, () => saveStoreProUntil(database, status.proUntil, clock.getNow()));
    this.onStateChange({ status });
  }

  /** One at a time, because a sign-in and its first 403 both start a refresh. */
  private queueProofSubmission({ proof }: BillingStatus): Promise<void> {
    if (!proof) return Promise.resolve();
    this.proofSubmission = this.proofSubmission
      .then(() => submitChangedProof(this.context, proof))
      .catch(() => undefined);
    return this.proofSubmission;
  }

  private scheduleExpiry(): void {
    clearTimeout(this.expiryTimer);
    this.proUntil = getProUntil(this.context.database);
    if (this.proUntil === null) return;
    const delayMs = Date.parse(this.proUntil) - this.context.clock.getNow().getTime();
    if (delayMs <= 0) return;
    this.expiryTimer = setTimeout(() => this.handleExpiry(), Math.min(delayMs, MAX_TIMER_DELAY_MS));
  }

  private handleExpiry(): void {
    this.recheck();
    // Only the server knows of a renewal in another device's store.
    refreshAccount(this.context).catch(() => undefined);
  }

  private handleCommit(): void {
    const { database } = this.context;
    if (getProUntil(database) !== this.proUntil) this.scheduleExpiry();

    const sessionId = getActiveSession(database)?.id;
    if (sessionId === this.sessionId) return;
    this.sessionId = sessionId;
    if (sessionId) void this.refresh();
  }
}
