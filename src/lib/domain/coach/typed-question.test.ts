import { parseQuestionText } from './typed-question';

describe('parseQuestionText', () => {
  it('collapses whitespace', () => {
    expect(parseQuestionText('  How am\n I doing? ')).toEqual({
      ok: true,
      value: 'How am I doing?',
    });
  });

  it('rejects blank text', () => {
    expect(parseQuestionText('  ')).toEqual({ ok: false, message: 'Type a question first.' });
  });

  it('accepts 200 code points', () => {
    expect(parseQuestionText('😀'.repeat(200)).ok).toBe(true);
  });

  it('rejects 201 characters', () => {
    expect(parseQuestionText('a'.repeat(201))).toEqual({
      ok: false,
      message: 'Use up to 200 characters. You have 201.',
    });
  });

  it('accepts urgent text over the limit', () => {
    expect(parseQuestionText(`${'a'.repeat(300)} and I fell`).ok).toBe(true);
  });
});
