import { randomUUID } from 'node:crypto';
import { grossSalesOf, mapAmounts, type Figures } from '@insights/domain/figures';
import { recordSchema, type DailyRecord } from '@insights/domain/schemas/records';
import { send, type Request } from '@/lib/api';
import { ApiError } from '@/lib/api-error';
import { copyOnShow, dayStateOf } from '@/lib/draft-queue/day-state';
import { isPending, type QueuedAction } from '@/lib/draft-queue/formats';
import { DraftQueue } from '@/lib/draft-queue/queue';
import type { Disk } from '@/lib/draft-queue/shelf';
import { Uploader } from '@/lib/draft-queue/uploader';
import { seedCompany } from '../../../../e2e/support/company';
import { startStandIn, type SignedIn } from '../../../server/test/support/stand-in';

export class MemoryDisk implements Disk {
  entries = new Map<string, string>();
  /** How many more writes succeed. */
  writesLeft = Infinity;

  getAllKeys = async () => [...this.entries.keys()];
  multiGet = async (keys: string[]) => keys.map((key) => [key, this.entries.get(key) ?? null] as const);
  removeItem = async (key: string) => void this.entries.delete(key);
  async setItem(key: string, value: string) {
    if (this.writesLeft-- <= 0) throw new Error('The disk is full');
    this.entries.set(key, value);
  }
}

/** Retail sales alone, in whole rupees. */
export const retail = (rupees: number): Figures => ({
  salesByCategory: { Retail: rupees * 100 },
  ...mapAmounts(() => 0),
  note: '',
});
export const rupeesIn = (figures: Figures) => grossSalesOf(figures) / 100;

export type Shop = Awaited<ReturnType<typeof openShop>>;

export async function openShop() {
  const server = await startStandIn();
  const owner = await server.signIn('owner@example.com', 'Demo Owner');
  const company = await seedCompany(server, owner);

  async function recordOf(date: string) {
    const { status, body } = await owner.send('GET', company.dayPath(date));
    return status === 404 ? undefined : recordSchema.parse(body);
  }
  const historyOf = async (date: string): Promise<any[]> =>
    (await owner.ok('GET', `${company.dayPath(date)}/history`)).items;
  const passMinutes = (count: number) => server.setNow(new Date(server.services.now() + count * 60_000).toISOString());

  return { server, owner, company, clerk: await company.addMember('entry'), recordOf, historyOf, passMinutes };
}

const noReply = () => new ApiError(0, { code: 'no_connection', message: 'No reply' });

/** The app's real queue, uploader and HTTP client, over a disk, a network and a clock that a test can spoil. */
export class Device {
  disk = new MemoryDisk();
  online = true;
  /** What is left of the phone's clock error after its correction by the server's. */
  clockErrorMs = 0;
  /** Runs once the server has answered; true loses the reply. */
  losesReply: (request: Request) => boolean = () => false;
  failure: (request: Request) => ApiError | undefined = () => undefined;
  sent: Request[] = [];
  rests = 0;
  /** Each action's kind, and the sales that it was made on. */
  actedOn: string[] = [];
  cache = new Map<string, DailyRecord | undefined>();
  queue!: DraftQueue;
  private uploader!: Uploader;
  private stop = () => {};

  constructor(
    private readonly shop: Shop,
    readonly user: SignedIn,
  ) {
    this.boot();
  }

  get pending() {
    return this.queue.actions.filter(isPending);
  }

  get refused() {
    return this.queue.actions.filter((action) => !isPending(action));
  }

  /** Keeps only the disk and the cache. */
  async restart() {
    this.boot();
    await this.queue.load();
  }

  async refresh(date: string) {
    if (this.online) this.cache.set(date, await this.shop.recordOf(date));
  }

  onShow(date: string) {
    const actions = this.queue.actions.filter((action) => action.date === date);
    return copyOnShow(dayStateOf(date, this.cache.get(date), actions));
  }

  /** Without `rupees`, acts on the figures on show. */
  act(date: string, kinds: QueuedAction['kind'][], rupees?: number, start = this.onShow(date)) {
    const company = { id: this.shop.company.id, name: 'Sample Traders', currency: 'INR', timeZone: 'Asia/Kolkata' };
    const figures = rupees === undefined ? start.figures! : retail(rupees);
    this.actedOn.push(...kinds.map((kind) => `${kind} ${rupeesIn(figures)}`));
    return this.queue.add({ kinds, company, date, figures, base: start.base });
  }

  /** One run, with no retry timer left behind. */
  async upload() {
    await this.keepUploading();
    this.stop();
  }

  keepUploading() {
    this.stop = this.uploader.start({
      send: (request) => this.send(request),
      onOutcome: ({ date }, { record }) => record !== undefined && this.cache.set(date, record ?? undefined),
      onRest: () => (this.rests += 1),
    });
    return this.uploader.run();
  }

  private boot() {
    this.stop();
    const now = () => this.shop.server.services.now() + this.clockErrorMs;
    this.queue = new DraftQueue({ userId: this.user.user.id, disk: this.disk, newId: randomUUID, now });
    this.uploader = new Uploader(this.queue);
  }

  private async send(request: Request) {
    this.sent.push(request);
    const failure = this.online ? this.failure(request) : noReply();
    if (failure) throw failure;
    const reply = send({ ...request, path: this.shop.server.url + request.path, token: this.user.token });
    await reply.catch(() => undefined);
    if (this.losesReply(request)) throw noReply();
    return reply;
  }
}
