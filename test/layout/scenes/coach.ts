import type { Page } from '@playwright/test';

import { clickControls, type Scene } from '@test/layout/scene';

async function selectQuestions(page: Page, ...questions: (string | RegExp)[]) {
  for (const question of questions) {
    await clickControls(page, 'See all questions', question);
    await page.clock.fastForward(1000);
  }
}

async function typeQuestion(page: Page, text: string) {
  await page.getByLabel('Ask in your own words').fill(text);
  await clickControls(page, 'Send');
}

const path = '/coach';

export const scenes: Scene[] = [
  { name: 'empty', sample: 'new', path },
  {
    name: 'answer',
    sample: 'free',
    path,
    prepare: (page) => selectQuestions(page, /^Why \w+ this week/),
  },
  {
    name: 'all-questions',
    sample: 'free',
    path,
    prepare: (page) => clickControls(page, 'See all questions'),
  },
  {
    name: 'quota-used',
    sample: 'free',
    path,
    options: { explainer: 'succeed' },
    prepare: (page) =>
      selectQuestions(
        page,
        'Where am I heading?',
        'Am I getting stronger?',
        'What am I doing well?',
      ),
  },
  {
    name: 'paused',
    sample: 'paused',
    path,
    prepare: (page) => selectQuestions(page, 'What should I ask my doctor?'),
  },
  {
    name: 'pending',
    sample: 'free',
    path,
    options: { explainer: 'hang' },
    prepare: (page) => typeQuestion(page, 'How is my balance doing?'),
  },
  {
    name: 'urgent',
    sample: 'free',
    path,
    options: { explainer: 'succeed' },
    prepare: (page) => typeQuestion(page, 'I fell in the kitchen'),
  },
  {
    name: 'crisis',
    sample: 'free',
    path,
    options: { explainer: 'succeed' },
    prepare: (page) => typeQuestion(page, 'I don’t want to be here anymore'),
  },
];
