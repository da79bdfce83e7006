import * as validators from '@/models/generated/validators';
import { unpackActivities } from '@/models/packed/activities';
import { MalformedData } from '@/models/packed/dictionary';
import { countHistories, indexHistories, type LazyHistory } from '@/models/packed/histories';
import { PACKED_FORM, type LiveDifference, type BatchAnswer, type Difference } from '@/models/packed/messages';
import type { Activity, Setup, Week } from '@/models/types';
import { hasCode } from '../../api/transport';
import type { ApiRequest } from '../../api/types';
import { checked, parse, unlessMalformed } from '../../storage/format';
import type { QueueEntry } from '../../storage/queueStore';
import type { ServerClock } from '../clock/serverClock';
import { wireForm } from '../queue/batches';
import type { SyncEnvironment } from '../types';

export interface WholePlan {
  cursor: string;
  setup: Setup;
  /** Each chunk is stored as the text in which it came. */
  chunks: { text: string; weeks: Week[]; activities: Activity[] }[];
}

type Download = { reset: boolean } & ({ difference: Difference; whole?: undefined } | { whole: WholePlan });

type OnProgress = ApiRequest['onProgress'];

/** Catches what would pass the schema and then break every screen. */
function checkSetup({ members }: Setup, userId: string, isDifference = false): void {
  const hasUser = (isDifference && members.length === 0) || members.some((member) => member.userId === userId);
  if (!hasUser) throw new MalformedData('The setup lacks this user');
}

function readChunk(text: string): WholePlan['chunks'][number] {
  const packed = parse(text, validators.packedActivities);
  const activities = unpackActivities(packed);
  if (activities.length === 0) throw new MalformedData('A chunk is empty');
  return { text, weeks: packed.weeks, activities };
}

/** One project's calls. An answer that is cut off or is not the server's, such as a portal's page, throws `MalformedData`. */
export class PlanApi {
  private readonly path: string;

  constructor(
    private readonly env: SyncEnvironment,
    private readonly clock: ServerClock,
    projectId: string,
  ) {
    this.path = `/projects/${encodeURIComponent(projectId)}`;
  }

  send(batch: readonly QueueEntry[], since: string | undefined): Promise<BatchAnswer | 'lapsed'> {
    const { api, deviceId, userId } = this.env;
    const changes = batch.map(wireForm);
    const answered = this.clock.measure(async () => {
      const body = { deviceId, userId, changes, since, form: PACKED_FORM };
      const answer = parse(await api({ method: 'POST', path: `${this.path}/changes`, body }), validators.batchAnswer);
      if (!answer.reset && !changes.every(({ id }, index) => answer.results[index]?.id === id)) {
        throw new MalformedData('The answer is for other changes');
      }
      if (answer.difference) checkSetup(answer.difference, userId, true);
      return answer;
    });
    return answered.catch((error: unknown) =>
      hasCode(error, 'subscription_lapsed') ? 'lapsed' : Promise.reject(error),
    );
  }

  /** With `whole`, `since` only asks whether the server still knows that cursor. */
  download(since: string | undefined, whole: boolean, onProgress: OnProgress): Promise<Download> {
    return this.clock.measure(async (): Promise<Download & { now: string }> => {
      const [first, ...lines] = await this.getLines(
        '/snapshot',
        { since, whole: whole ? 'true' : undefined },
        onProgress,
      );
      const header = parse(first, validators.snapshotHeader);
      const { now, reset, difference } = header;
      if (difference) {
        checkSetup(difference, this.env.userId, true);
        return { now, reset, difference };
      }
      if (header.whole?.chunks !== lines.length) throw new MalformedData('The download was cut off');
      checkSetup(header.whole.setup, this.env.userId);
      return { now, reset, whole: { ...header.whole, chunks: lines.map(readChunk) } };
    });
  }

  /** What the socket brought, if it is usable. */
  readLiveDifference(heard: unknown): LiveDifference | undefined {
    return unlessMalformed(() => {
      const live = checked(heard, validators.liveDifference);
      checkSetup(live.difference, this.env.userId, true);
      return live;
    });
  }

  /** Of every activity, or of one. The answer's last line is empty of rows, which shows that it is whole. */
  async histories(activityId?: string, onProgress?: OnProgress): Promise<Map<string, LazyHistory>> {
    const path = activityId ? `/activities/${encodeURIComponent(activityId)}/history` : '/history';
    const pages = (await this.getLines(path, {}, onProgress)).map((line) => parse(line, validators.packedHistories));
    if (countHistories(pages[pages.length - 1]) > 0) throw new MalformedData('The download was cut off');
    return new Map(pages.flatMap(indexHistories));
  }

  private async getLines(path: string, query: ApiRequest['query'], onProgress: OnProgress): Promise<string[]> {
    const text = await this.env.api({
      method: 'GET',
      path: this.path + path,
      query: { ...query, form: PACKED_FORM },
      onProgress,
    });
    return text.trimEnd().split('\n');
  }
}
