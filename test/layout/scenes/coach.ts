import type { Page } from '@playwright/test';

import { clickControls, type Scene } from '@test/layout/scene';

async function selectQuestions(page: Page, ...questions: (string | RegExp)[]) {
  for (const question of questions) {
    await clickControls(page, 'See all questions', question);
    await page.waitForTimeout(600);
  }
}

async function typeQuestion(page: Page, text: string) {
  await page.getByLabel('Ask in your own words').fill(text);
  await clickControls(page, 'Send');
}

const TEMPLATE_COACH: Partial<Scene> = { sample: 'free', path: '/coach' };
const MODEL_COACH: Partial<Scene> = { ...TEMPLATE_COACH, options: { explainer: 'succeed' } };

export const scenes: Scene[] = [
  { ...TEMPLATE_COACH, name: 'empty', sample: 'new' },
  { ...TEMPLATE_COACH, name: 'answer', prepare: (page) => clickControls(page, /^Why .+ week\?$/) },
  { ...TEMPLATE_COACH, name: 'all-questions', prepare: (page) => clickControls(page, /^See all/) },
  {
    ...TEMPLATE_COACH,
    name: 'paused',
    sample: 'paused',
    prepare: (page) => clickControls(page, 'What should I ask my doctor?'),
  },
  {
    ...MODEL_COACH,
    name: 'quota-used',
    prepare: (page) =>
      selectQuestions(page, 'Where am I heading?', 'Am I getting stronger?', 'Am I active enough?'),
  },
  {
    ...MODEL_COACH,
    name: 'pending',
    options: { explainer: 'hang' },
    prepare: (page) => typeQuestion(page, 'How is my balance doing?'),
  },
  { ...MODEL_COACH, name: 'urgent', prepare: (page) => typeQuestion(page, 'I fell today') },
  { ...MODEL_COACH, name: 'crisis', prepare: (page) => typeQuestion(page, 'I can’t go on') },
  { ...MODEL_COACH, name: 'explanation', path: '/ability/mind' },
];
