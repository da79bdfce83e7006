import { batchOf, type Answer, type Call } from './client';
import type { TestPlan } from './plan';

const BATCH_SIZE = 5;

/** Devices that send batches of new activities without pause, each until a request fails or `stop` is called. */
export function startWriters(plan: TestPlan, devices: Call[], description?: string) {
  const batches: { body: ReturnType<typeof batchOf>; titles: string[]; acknowledged: boolean }[] = [];
  const failures: (Answer | undefined)[] = [];
  let stopped = false;

  async function write(call: Call) {
    while (!stopped) {
      const titles = Array.from({ length: BATCH_SIZE }, (_, index) => `Task ${batches.length}.${index}`);
      const batch = {
        body: batchOf(titles.map((title) => plan.newActivity(title, description))),
        titles,
        acknowledged: false,
      };
      batches.push(batch);
      const answer = await call('POST', plan.changesUrl, batch.body).catch(() => undefined);
      if (answer?.status !== 200) return void failures.push(answer);
      batch.acknowledged = true;
    }
  }

  const done = Promise.all(devices.map(write));
  return {
    batches,
    failures,
    done,
    acknowledged: () => batches.filter((batch) => batch.acknowledged).length,
    stop: () => ((stopped = true), done),
  };
}

export type Writers = ReturnType<typeof startWriters>;
