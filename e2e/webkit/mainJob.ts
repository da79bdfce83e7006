// The main job in Safari's engine: npm run test:webkit
import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { addDays } from '../../models/plan/weeks';
import { seedProject } from '../support/project';
import { Server } from '../support/server';
import { signUp } from '../support/user';
import { ENTER, eventually, startWebKit } from './driver';

const button = (name: string) => `//button[@aria-label="${name}" or .//*[text()="${name}"]]`;
const tab = (name: string) => `//*[@role="tab"][contains(., "${name}")]`;
const card = (title: string) => `//*[@data-testid="card"][contains(., "${title}")]`;
const badge = (words: string) => `//*[@data-testid="sync-indicator"][contains(@aria-label, "${words}")]`;

test('in WebKit a week is planned, marked with no signal, synced and counted', async (t) => {
  const server = await Server.launch();
  t.after(() => server.dispose());
  const browser = await startWebKit();
  t.after(async () => {
    mkdirSync('test-results', { recursive: true });
    writeFileSync('test-results/webkit.png', await browser.screenshot());
    await browser.close();
  });
  const planner = await signUp(server.url, 'Maria Reyes', { subscribed: true });
  const project = await seedProject(planner);
  await project.addActivities(['Pour deck', 'Strip forms'].map((title) => ({ title, status: 'committed' })));

  await browser.resize(1280, 900);
  await browser.open(server.url + project.path());
  await browser.click(button('Sign in'));
  await browser.type('//input[@name="email"]', planner.email);
  await browser.type('//input[@name="password"]', `${planner.password}${ENTER}`);
  await browser.waitFor(badge('Synced'));

  const width = await browser.run('return document.querySelector("[data-testid=card]").offsetWidth');
  await browser.drag(card('Pour deck'), width, 0);
  await browser.click(button('Skip'));
  await eventually(async () => {
    assert.equal((await project.activity('Pour deck')).plannedStart, addDays(project.today, 1));
  });
  await browser.click(button('New activity'));
  await browser.type('//input[@aria-label="Title"]', `Patch columns${ENTER}`);
  await browser.waitFor(card('Patch columns'));
  await browser.waitFor(badge('Synced'));

  await eventually(async () => assert.ok(await browser.run('return navigator.serviceWorker.controller !== null')));
  await server.stop();
  await browser.resize(450, 900);
  await browser.open(server.url + project.path('commitments'));
  await browser.click(button('Complete: Strip forms'));
  await browser.click(button('Incomplete: Pour deck'));
  await browser.click(button('Weather'));
  await browser.waitFor(badge('2 pending'));

  await browser.open(server.url + project.path());
  await browser.waitFor(badge('2 pending'));
  await browser.waitFor('//*[@data-testid="ppc"][contains(., "50%")]');

  await server.start();
  await browser.open(server.url + project.path());
  await browser.waitFor(badge('Synced'));
  const { weeks, reasons } = await planner.api('GET', `/projects/${project.id}/insights`);
  assert.deepEqual([weeks.at(-1).ppc, weeks.at(-1).open, reasons[0].category], [0.5, 1, 'weather']);
  await browser.click(tab('Insights'));
  await browser.waitFor('//*[@data-testid="reason-bar"][@aria-label="Weather (1)"]');
});
