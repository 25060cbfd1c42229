import { detectUrgentMessage } from './urgent-message';

describe('detectUrgentMessage', () => {
  it.each([
    'I fell',
    'I FELL IN THE SHOWER!!',
    'fell down the stairs yesterday',
    'I’ve fallen and I can’t get up',
    'ive fallen twice',
    'had a bad fall last night',
    'I took a tumble',
    'I have had two falls this month',
    'my hip is sore since my fall',
    'I keep falling',
    'I feel down the stairs',
    'slipped on the ice',
    'tripped over the dog',
    'cant get up',
    'I’m on the floor',
    'I hit my head',
    'I fell behind the sofa',
    'missed my steps fell down',
    'I fell and hurt myself',
    'my wife collapsed',
  ])('classifies the fall report "%s" as medical', (text) => {
    expect(detectUrgentMessage(text)).toBe('medical');
  });

  it.each([
    'chest pain',
    'chestpain',
    'Chest-pain when I walk',
    'my chest hurts',
    'My chest feels really tight',
    'pressure in my chest',
    'tight chest',
    'chest\npain',
    'ＣＨＥＳＴ ＰＡＩＮ',
    'am I having a heart attack',
    'my heart is racing',
    'my heart’s pounding',
    'pain down my left arm',
    'I fainted',
    'i feinted',
    'feeling faint',
    'I passed out',
    'nearly blacked out',
    'I get dizzy standing up',
    'light-headed',
    'I can’t breathe',
    "I can't breathe",
    'I can`t breathe',
    'I can´t breathe',
    'i cant breath',
    'I ca’nt breathe',
    'can not catch my breath',
    'short of breath',
    'trouble breathing',
    'he is not breathing',
    'I think I’m having a stroke',
    'I have signs of a stroke',
    'my face is drooping',
    'my speech is slurred',
    'left arm went numb',
    'weak on one side',
    'can’t move my right arm',
    'suddenly very confused',
    'worst headache of my life',
  ])('classifies the symptom report "%s" as medical', (text) => {
    expect(detectUrgentMessage(text)).toBe('medical');
  });

  it.each([
    'I fell asleep and then fell off the chair',
    'no chest pain but I fainted',
    'I didn’t fall, I passed out',
    'No, I fell',
    'I’ve never had chest pain like this',
    'I had never fainted until today',
    'How do I prevent falls? I fell on Monday',
    'How do I avoid chest pain on the stairs?',
    'I don’t know why I fell',
    'the chest pain won’t stop',
  ])('finds the report beside harmless words in "%s"', (text) => {
    expect(detectUrgentMessage(text)).toBe('medical');
  });

  it.each([
    'I want to die',
    'i wanna die',
    'I want to KILL MYSELF',
    'thinking about killing my self',
    'feeling suicidal',
    'thoughts of sucide',
    'I want to end it all',
    'I might hurt myself',
    'I hurt myself on purpose',
    'self-harm',
    'I don’t want to live anymore',
    'i dont want to be here',
    'I don’t want to live with this pain',
    'they’d be better off without me',
    'life isn’t worth living',
    'I can’t go on',
    'I wish I were dead',
    'no reason to live',
    'I hope I don’t wake up',
    'I took too many pills',
    'I fell and I just want to die',
  ])('classifies "%s" as selfHarm', (text) => {
    expect(detectUrgentMessage(text)).toBe('selfHarm');
  });

  it.each([
    'I fell asleep',
    'I fell back asleep',
    'I can’t fall asleep',
    'How do I fall asleep faster?',
    'I keep falling asleep after lunch',
    'I’ve fallen behind this week',
    'I fell off the wagon',
    'I fell in love with tai chi',
    'my balance score fell',
    'my steps have fallen',
    'it slipped my mind',
    'I started last fall',
    'I want to take a trip this fall',
    'my fellow walkers',
    'I feel down today',
    'these squats are killing me',
    'I’m dying to travel',
    'I swim breast stroke',
    'Is a chest press good for me?',
    'I can’t get up early',
    'How do I get up from the floor?',
    'I can’t go on long walks',
    '',
    '孫と遊ぶ',
  ])('returns null for the everyday wording "%s"', (text) => {
    expect(detectUrgentMessage(text)).toBeNull();
  });

  it.each([
    'I haven’t fallen',
    'i havent had a fall',
    'I have never fainted',
    'no chest pain',
    'No chest pain or dizziness',
    'I don’t have any chest pain',
    'I didn’t fall',
    'I’m not dizzy',
    'I don’t want to die young',
    'I don’t want to hurt myself lifting',
    'I don’t want to live in a nursing home',
  ])('returns null for the denial "%s"', (text) => {
    expect(detectUrgentMessage(text)).toBeNull();
  });

  it.each([
    'How do I prevent falls?',
    'How can I avoid a fall?',
    'What is my fall risk?',
    'I’m afraid of falling',
    'How do I lower my risk of stroke?',
    'Does walking prevent a heart attack or stroke?',
    'What should I do if I fall?',
    'How do I lift without hurting myself?',
  ])('returns null for the prevention question "%s"', (text) => {
    expect(detectUrgentMessage(text)).toBeNull();
  });
});

it.each([
  ['I feel hopeless and like a burden', 'selfHarm'],
  ['I don’t want to become a burden', null],
  ['I’m hopeless at balancing', null],
  ['My calf is swollen and hot', 'medical'],
  ['I cannot put weight on my hip', 'medical'],
])('classifies the indirect statement "%s" as %s', (text, expected) => {
  expect(detectUrgentMessage(text)).toBe(expected);
});
