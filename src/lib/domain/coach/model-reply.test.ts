import { isValidModelReply } from './model-reply';

const FACTS = [
  'You did 12 chair stands in 30 seconds.',
  'You take 5,400 steps at 2.5 mph.',
  '“Travel” is On Track at 80.',
  'One thing to try is “Sit to stand.”',
];

describe('isValidModelReply', () => {
  it.each([
    'You did 12 chair stands, which is a good base.',
    'You did twelve chair stands, which is a good base.',
    'You take 5400 steps a day, at about 2.5 mph.',
    'You are On Track at 80. Try “Sit to stand.”',
  ])('accepts "%s"', (replyText) => {
    expect(isValidModelReply(replyText, FACTS)).toBe(true);
  });

  it.each([
    ['an unknown number', 'You did 14 chair stands, which is a good base.'],
    ['an unknown number word', 'You did fourteen chair stands last time.'],
    ['a part of a known number', 'You take 400 steps on a usual day.'],
    ['a locked age', 'You should still be On Track in your 90s.'],
    ['an unknown status', 'Your goal will be At Risk later in life.'],
    ['a named medicine', 'Take ibuprofen before you get started.'],
    ['a medicine class', 'You could skip your lisinopril on active days.'],
    ['a supplement', 'A vitamin D supplement would help your bones.'],
    ['a diagnosis', 'Your result shows that you have sarcopenia.'],
    ['advice against a doctor', 'You don’t need to see a doctor about this.'],
    ['a library exercise outside the facts', 'Add some heel raises to your mornings.'],
    ['another exercise', 'Jogging would be a fine next step for you.'],
    ['a refusal', 'I’m sorry, but I can’t assist with that.'],
    ['a link', 'Read more about it at https://example.com.'],
    ['Markdown', 'You did **12** chair stands last time.'],
    ['an incomplete sentence', 'You did 12 chair stands, which is a good'],
    ['no text', ''],
    ['over 700 characters', 'You are doing well.'.repeat(40)],
  ])('rejects a reply with %s', (_description, replyText) => {
    expect(isValidModelReply(replyText, FACTS)).toBe(false);
  });
});
