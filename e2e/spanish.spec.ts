import type { Page } from '@playwright/test';
import { expect, openTab, signIn, test } from './support';
import { makeSample } from './support/sample';

test.use({ locale: 'es-MX', viewport: { width: 320, height: 568 } });

/** Words that are drawn over two lines, or that stick out of the box that holds them. */
const brokenWords = (page: Page) =>
  page.evaluate(() => {
    const broken = new Set<string>();
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = texts.nextNode(); node; node = texts.nextNode()) {
      for (const { 0: word, index } of node.textContent.matchAll(/\p{L}{2,}/gu)) {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const pieces = [...range.getClientRects()].filter(({ width }) => width > 0);
        const control = node.parentElement.closest('button, [role=tab]:not([data-testid])');
        const isCut =
          control?.textContent === node.textContent && pieces[0]?.right > control.getBoundingClientRect().right;
        if (isCut || new Set(pieces.map(({ top }) => Math.round(top))).size > 1) broken.add(word);
      }
    }
    return [...broken];
  });

test('no Spanish word breaks in the middle at 320 px @phone', async ({ page, server }) => {
  const { planner, path } = await makeSample(server.url);
  const press = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).first().click();
  async function check(screen: string, shows: string) {
    await expect(page.getByText(shows).filter({ visible: true }).first()).toBeAttached();
    expect.soft(await brokenWords(page), screen).toEqual([]);
  }
  const close = () => page.keyboard.press('Escape');

  await signIn(page, planner);
  await check('projects', 'Riverside');
  await page.goto(path);
  await page.getByTestId('card').first().waitFor();
  await check('board', 'Al día');
  await page.getByTestId('day-name').nth(2).click();
  await check('selection', 'Aplazar');
  await press('Dejar de elegir');
  await press('Nueva actividad');
  await page.getByPlaceholder('Escribe un título').waitFor();
  await check('quick add', 'Por planificar');
  await press('Dejar de añadir');
  await press(/Mostrar «Por planificar»|^Por planificar/);
  await check('backlog', 'sin replanificar');

  await openTab(page, 'Compromisos');
  await page.getByRole('radio', { name: 'Todos' }).click();
  await check('my week', 'No completada');
  await press(/^No completada: /);
  await check('reasons', 'Mano de obra');
  await press('Información o diseño');
  await check('toast', 'Deshacer');
  await page.getByTestId('commitment').last().getByRole('button').first().click();
  await check('activity', 'Historial');
  await press('Mover');
  await check('move', 'Día de inicio');
  await close();
  await press('Cerrar');
  await openTab(page, 'Reunión diaria');
  await check('huddle', 'Cuadrilla hoy');
  await openTab(page, 'Restricciones');
  await check('constraints', 'abierta');

  await openTab(page, 'Análisis');
  await check('insights', 'Semana a semana');
  await openTab(page, 'Sin conexión');
  await check('offline', 'Copia sin conexión');
  await openTab(page, 'Configurar');
  await check('setup', 'Encargados sin cuenta');
  await press('Menú');
  await press('Ajustes');
  await check('settings', 'Idioma');
});
