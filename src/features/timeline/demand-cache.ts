import { useIsFocused } from 'expo-router';
import { useEffect, useId } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useAppStateListener } from '@/hooks/use-app-state';
import { isCancellationError } from '@/pipeline/render-error';
import { groupByKey } from '@/utils/collections';
import { logError } from '@/utils/log-error';

/** Loading starts when the demand has been the same for this long, so a fling loads nothing. */
const LOAD_DELAY_MS = 80;
/** The delay before each retry of a failed request. */
const RETRY_DELAYS_MS = [1000, 4000, 16_000];

export interface Urgency {
  /** Such a request waits for all others, because a batch shows nothing until it ends. */
  isOffScreen?: boolean;
}

export interface CacheEntry<Request, Value> {
  request: Request;
  value: Value;
}

interface LoadFailure {
  attemptCount: number;
  isRetryDue: boolean;
  timeoutId?: ReturnType<typeof setTimeout>;
}

export type CacheEntries<Request, Value> = ReadonlyMap<string, CacheEntry<Request, Value>>;

interface DemandCacheOptions<Request, Value> {
  /** Entries beyond this count are evicted, least recently demanded first. */
  maxEntryCount: number;
  getKey(request: Request): string;
  /** Starts loading the first of `missing`, and any others that are cheap to load with it. */
  loadBatch(missing: readonly Request[]): [Request, Promise<Value>][];
  disposeValue?(value: Value): void;
}

/** Loads what mounted views ask for, one batch at a time and in their order of priority. */
export class DemandCache<Request extends Urgency, Value> {
  readonly store: StoreApi<CacheEntries<Request, Value>> = createStore<
    CacheEntries<Request, Value>
  >(() => new Map());
  private readonly entries = new Map<string, CacheEntry<Request, Value>>();
  private readonly failures = new Map<string, LoadFailure>();
  /** The requests of each consumer, by key. */
  private readonly demands = new Map<string, Map<string, Request>>();
  private timeoutId: ReturnType<typeof setTimeout> | undefined;
  private isLoading = false;

  constructor(private readonly options: DemandCacheOptions<Request, Value>) {}

  /** Replaces the requests of a consumer. The most urgent is first. */
  setDemand(consumerId: string, requests: readonly Request[]): void {
    const groups = groupByKey(requests, this.options.getKey);
    const demand = new Map([...groups].map(([key, [request]]) => [key, request]));
    const previous = this.demands.get(consumerId);
    this.demands.set(consumerId, demand);
    for (const key of demand.keys()) {
      const entry = this.entries.get(key);
      if (entry && this.entries.delete(key)) this.entries.set(key, entry);
      else if (!previous?.has(key)) this.scheduleLoading();
    }
  }

  removeConsumer(consumerId: string): void {
    this.demands.delete(consumerId);
    this.publishEntries();
  }

  /** Loads the failed requests again, each with all of its retries. */
  retryFailures(): void {
    this.clearFailures();
    this.scheduleLoading();
  }

  private clearFailures(): void {
    for (const { timeoutId } of this.failures.values()) clearTimeout(timeoutId);
    this.failures.clear();
  }

  private recordFailure(key: string): void {
    const retryIndex = this.failures.get(key)?.attemptCount ?? 0;
    const failure: LoadFailure = { attemptCount: retryIndex + 1, isRetryDue: false };
    this.failures.set(key, failure);
    if (retryIndex >= RETRY_DELAYS_MS.length) return;
    failure.timeoutId = setTimeout(() => {
      failure.isRetryDue = true;
      this.scheduleLoading();
    }, RETRY_DELAYS_MS[retryIndex]);
  }

  private scheduleLoading(): void {
    clearTimeout(this.timeoutId);
    this.timeoutId = setTimeout(() => {
      this.timeoutId = undefined;
      void this.loadMissing();
    }, LOAD_DELAY_MS);
  }

  private getDemand(): Map<string, Request> {
    return new Map([...this.demands.values()].flatMap((demand) => [...demand]));
  }

  private async loadMissing(): Promise<void> {
    const missing = [...this.getDemand()].flatMap(([key, request]) =>
      this.entries.has(key) || this.failures.get(key)?.isRetryDue === false ? [] : [request],
    );
    if (this.isLoading || this.timeoutId !== undefined || missing.length === 0) return;
    this.isLoading = true;
    const visible = missing.filter(({ isOffScreen }) => !isOffScreen);
    const batch = this.options.loadBatch(visible.length > 0 ? visible : missing);
    const results = await Promise.all(batch.map((load) => this.storeResult(...load)));
    this.isLoading = false;
    this.publishEntries();
    if (results.includes('cancelled')) this.scheduleLoading();
    else void this.loadMissing();
  }

  private async storeResult(
    request: Request,
    load: Promise<Value>,
  ): Promise<'settled' | 'cancelled'> {
    const key = this.options.getKey(request);
    try {
      this.entries.set(key, { request, value: await load });
      this.failures.delete(key);
    } catch (error) {
      if (isCancellationError(error)) return 'cancelled';
      logError(`Loading ${key}`, error);
      this.recordFailure(key);
    }
    return 'settled';
  }

  /** Evicts the excess entries, or all when no consumer is left, and notifies the consumers. */
  private publishEntries(): void {
    if (this.demands.size === 0) this.clearFailures();
    const maxCount = this.demands.size === 0 ? 0 : this.options.maxEntryCount;
    const demand = this.getDemand();
    for (const [key, { value }] of this.entries) {
      if (this.entries.size <= maxCount || demand.has(key)) continue;
      this.entries.delete(key);
      this.options.disposeValue?.(value);
    }
    this.store.setState(new Map(this.entries), true);
  }
}

/** Returns all entries of `cache`, and has it load `requests` while the screen is in focus. */
export function useDemand<Request extends Urgency, Value>(
  cache: DemandCache<Request, Value>,
  requests: readonly Request[],
): CacheEntries<Request, Value> {
  const consumerId = useId();
  const isFocused = useIsFocused();
  useEffect(() => cache.setDemand(consumerId, isFocused ? requests : []));
  useEffect(() => () => cache.removeConsumer(consumerId), [cache, consumerId]);
  // iOS invalidates decoders in the background, which can use up every retry.
  useAppStateListener((state) => {
    if (state === 'active') cache.retryFailures();
  });
  return useStore(cache.store);
}
