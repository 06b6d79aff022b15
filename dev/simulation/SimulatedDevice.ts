import axios, {
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import { setTimeout } from 'node:timers/promises';
import { createNodeSqlite } from '../fakes/sqlite/nodeSqlite';
import {
  openSyncClient,
  type SyncAccount,
  type SyncClient,
} from '../stack/syncClient';
import type { History } from './History';
import type { SeededRandom } from './SeededRandom';

export interface SimulatedServer {
  url: string;
  /** Kills the API process and starts it again. */
  restart(): Promise<void>;
  waitUntilUp(): Promise<void>;
}

interface DeviceOptions {
  account: SyncAccount;
  server: SimulatedServer;
  history: History;
  random: SeededRandom;
}

const DAY_MS = 86_400_000;
const MAX_KILL_DELAY_MS = 25;
const FAULTS = [
  ...Array<'none'>(11).fill('none'),
  ...(['dropRequest', 'dropReply', 'dropReply', 'delay', 'repeat'] as const),
];
const sendOverHttp = axios.getAdapter('http');

/** A phone with its own SQLite database and clock, on a network that loses and repeats requests. */
export class SimulatedDevice {
  client!: SyncClient;
  hasFaults = true;
  killsServerInNextPush = false;
  readonly account: SyncAccount;
  private readonly sqlite = createNodeSqlite();
  private readonly delayedRequests: InternalAxiosRequestConfig[] = [];
  private clockOffsetMs = 0;

  constructor(private readonly options: DeviceOptions) {
    this.account = options.account;
    this.changeClock();
  }

  async launch(): Promise<void> {
    this.client = await openSyncClient({
      url: this.options.server.url,
      account: this.account,
      sqlite: this.sqlite,
      adapter: this.sendWithFaults,
      clock: { getTime: () => Date.now() + this.clockOffsetMs },
    });
  }

  /** Closes the database first, so that work under way stops as it would in a killed process. */
  async killAndRelaunch(): Promise<void> {
    this.options.history.violations.push(...this.client.errors);
    await this.client.database.close();
    await this.client.sync.stop();
    await this.launch();
  }

  changeClock(): void {
    this.clockOffsetMs = this.options.random.pickItem([0, 0, DAY_MS, -DAY_MS]);
  }

  /** Delivers requests that the phone gave up on, or that a proxy repeats. */
  async deliverDelayedRequests(): Promise<void> {
    for (const request of this.delayedRequests.splice(0)) {
      await this.sendRequest(request).catch(() => {});
    }
  }

  private async sendRequest(request: InternalAxiosRequestConfig) {
    await this.options.server.waitUntilUp();
    const response = await sendOverHttp(request);
    const { history } = this.options;
    if (response.status >= 500) {
      history.violations.push(new Error(`server status=${response.status}`));
    } else {
      history.observeReply(this.account, JSON.parse(response.data));
    }
    return response;
  }

  private readonly sendWithFaults: AxiosAdapter = async request => {
    const { random, server } = this.options;
    const fault = this.hasFaults ? random.pickItem(FAULTS) : 'none';
    if (
      request.method === 'post' &&
      (fault === 'delay' || fault === 'repeat')
    ) {
      this.delayedRequests.push(request);
    }
    if (fault === 'dropRequest' || fault === 'delay') {
      throw new Error('request dropped');
    }
    const reply = this.sendRequest(request);
    if (this.killsServerInNextPush && request.method === 'post') {
      this.killsServerInNextPush = false;
      const delay = setTimeout(random.getFraction() * MAX_KILL_DELAY_MS);
      await Promise.allSettled([reply, delay.then(() => server.restart())]);
    }
    const response = await reply;
    if (fault === 'dropReply') {
      throw new Error('reply dropped');
    }
    return response;
  };
}
