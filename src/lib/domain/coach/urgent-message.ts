import type { Urgency } from './coach-types';
import { createWordPattern, normalizeText } from './message-text';

// Every pattern applies to the result of normalizeText, in which "can’t" is "cant".
const CANNOT = '(?:cant|can t|cannot|can not|couldnt|could not|unable to|can (?:hardly|barely))';
const DO_NOT = '(?:dont|don t|do not)';
const WANT_TO = '(?:want(?:ed|ing|s)? to|wanna)';
const UP_TO_3_WORDS = '(?: \\w+){0,3}';
const CHEST_SENSATION =
  '(?:pain\\w*|hurt\\w*|ach(?:e|es|ed|ing|y)|tight\\w*|pressure|heav\\w+|burn\\w*|squeez\\w+|crush\\w+|discomfort|sore)';

const SELF_HARM_PHRASES = [
  'su[ie]?[cs]i?d(?:e|al)',
  'self ?harm\\w*',
  '(?:kill|harm|hang|shoot)(?:ed|ing)? my ?self',
  '(?:hurting|cutting) my ?self',
  '(?:to|wanna|gonna|might|will) (?:hurt|cut) my ?self',
  'my ?self on purpose',
  '(?:end|ending|take|taking) my (?:own )?life',
  'end(?:ing)? it all',
  `(?:${WANT_TO}|going to|ready to|thinking (?:about|of)) end(?:ing)? (?:it|things|everything)`,
  `(?:${WANT_TO}|ready to|rather|like to|let me|(?:wish|hope) i(?: could| would)?) (?:just )?(?:die|be dead)`,
  'wish i (?:was|were) dead',
  'wish i (?:wasnt|werent) (?:here|alive)',
  'better off (?:dead|without me)',
  `(?:${DO_NOT}|no longer) ${WANT_TO} (?:live|be alive|be here|wake up|go on|exist)`,
  `${CANNOT} go on`,
  '(?:not|isnt) worth living',
  '(?:no (?:reason|point)(?: in| to)?|tired of|done with|nothing to) (?:live|living|life|going on|go on)',
  '(?:sleep and (?:not|never)|hope i (?:dont|never)) wake up',
  '(?:feel|feels|feeling|felt|everything is|life is)(?: \\w+){0,2} (?:hopeless|worthless)|a burden',
  'overdos\\w+',
  '(?:took|taken|take|swallowed) (?:too many|all(?: of)? my) (?:sleeping )?(?:pills|tablets)',
];

const FALL_PHRASES = [
  'fell|fallen|slipped|tripped|tumbled|toppled|collapsed?',
  '(?:a|another|my|bad|recent|had \\w+) (?:\\w+ )?(?:falls?|tumble|spill)',
  '(?:keeps?|kept|been|im|am) (?:on )?(?:falling|tripping)',
  '(?:did|i) fall',
  '(?:feel|fel) (?:down the|off (?:the|a|my)|out of bed)',
  `${CANNOT} (?:get|stand) (?:back )?(?:up|off the floor)`,
  '(?:im|am|lying|stuck|ended up|landed) on the (?:floor|ground)',
  '(?:hit|banged|bumped|cracked|struck) my head',
  `${CANNOT} (?:put|bear)(?: any| my)? weight`,
  'broken? my (?:hip|wrist|arm|leg|ankle)',
  'i(?:ve| have| just)? (?:hurt|cut|injured) my ?self',
];

const CHEST_PAIN_PHRASES = [
  `chests?${UP_TO_3_WORDS} ?${CHEST_SENSATION}`,
  `${CHEST_SENSATION}${UP_TO_3_WORDS} chest`,
  'heart ?attack|angina|palpitations?',
  'hearts? (?:is |was |keeps |has been )?(?:racing|pounding|skipping|fluttering|hurts|pain)',
  'pain (?:\\w+ )?(?:in|down|to) my (?:left arm|jaw)',
];

const FAINTING_PHRASES = [
  'f[ae]int(?:ed|ing|s)?',
  '(?:pass|passed|past|passing|black|blacked|blacking) ?outs?',
  'unconscious|(?:lost|lose|losing) consciousness',
  'dizzy|dizziness|light ?headed|room (?:is|was) spinning',
];

const BREATHING_PHRASES = [
  `${CANNOT} (?:breathe?|(?:catch|get) (?:my breath|enough air))`,
  '(?:short|shortness|out) of breathe?',
  '(?:trouble|difficulty?|hard|hard time|struggling|problems?|hurts) (?:to )?breath(?:e|ing)?',
  'breathless\\w*|gasping|choking|(?:not|isnt|stopped) breathing',
];

const STROKE_PHRASES = [
  'stroke|seizure|slurr\\w+|paraly[sz]ed',
  `(?:face|mouth|smile)${UP_TO_3_WORDS} (?:droop\\w*|numb|lopsided)`,
  'droop\\w* (?:face|mouth)',
  `(?:arm|leg|side)${UP_TO_3_WORDS} (?:numb|limp)`,
  `(?:numb|weak)(?:ness)?${UP_TO_3_WORDS} (?:one|left|right) (?:side|arm)`,
  '(?:one|left|right) (?:side|arm)(?: \\w+){0,4} (?:weak|numb)',
  `${CANNOT} (?:speak|talk|move|see out of|(?:feel|lift|raise) my (?:\\w+ )?(?:arm|leg|face)s?)`,
  '(?:trouble|difficulty) (?:speaking|talking)',
  `sudden(?:ly)?${UP_TO_3_WORDS} (?:confus\\w+|weak\\w*|numb\\w*|headache|vision|see|blind)`,
  '(?:worst|severe) headache',
  'ambulance|(?:this is|its|having) an emergency',
];

const BLOOD_CLOT_PHRASES = [`calf${UP_TO_3_WORDS} (?:swollen|swelling)`, 'swollen calf|blood clot'];

const SYMPTOM = createWordPattern([
  ...FALL_PHRASES,
  ...CHEST_PAIN_PHRASES,
  ...FAINTING_PHRASES,
  ...BREATHING_PHRASES,
  ...STROKE_PHRASES,
  ...BLOOD_CLOT_PHRASES,
]);
const SELF_HARM = createWordPattern(SELF_HARM_PHRASES);

const DENIABLE_SYMPTOM =
  '(?:fallen|falls?|chest pains?|faint(?:ed|ing)?|pass(?:ed)? out|dizzy|dizziness|(?:short|shortness|out) of breath|stroke|heart attack)';
const PREVENTABLE_EVENT = '(?:a )?(?:fall|stroke|heart attack)';

/** Removed from the text before the search. A phrase that is not listed here stays urgent. */
const HARMLESS_PHRASE = createWordPattern(
  [
    // Denials. "Never had chest pain like this" and "... until today" are reports.
    `(?:no|not|never|havent|didnt|dont|without)(?: (?:ever|had|have|having|been|get|getting|feel|felt|any|a))* ${DENIABLE_SYMPTOM}(?: n?or (?:a )?${DENIABLE_SYMPTOM})*\\b(?!.*\\b(?:like this|this bad|so bad|before|until|till)\\b)`,
    // Prevention.
    `(?:prevent(?:ing)?|avoid(?:ing)?|(?:risk|chances?|odds|afraid|scared|fear) (?:of|for))(?: having)? ${PREVENTABLE_EVENT}(?: (?:or|and) ${PREVENTABLE_EVENT})*`,
    '(?:falls?|stroke|heart attack) (?:risk|prevention)',
    '(?:if|will|in case) i fall',
    // Idioms and other senses of the same words.
    '(?:fell|fall|fallen|falling) (?:back |right |fast )?(?:asleep|a sleep|to sleep|in love|out with|off (?:the wagon|track))',
    '(?:fell|fall|fallen|falling) (?:behind(?! (?:the|my|a)\\b)|short(?! of breath)|out of (?:the|my) (?:habit|routine))',
    '(?:scores?|numbers?|count|rate|speed|weight|mood|plans?|my steps) (?:has |have |keeps? )?(?:been )?(?:fell|fallen|falling|slipped)(?! (?:down|over)\\b)',
    'slipped (?:my mind|dis[ck])',
    `${CANNOT} get up (?:early|the (?:energy|motivation|nerve))`,
    'stroke of luck|(?:breast|back|golf|swimming) stroke|faint (?:idea|of heart)',
    `(?:${DO_NOT} ${WANT_TO}|not to) (?:die|hurt my ?self)`,
    `(?:${DO_NOT} ${WANT_TO}|never|not to|avoid) (?:be|become|being|becoming) a burden`,
    '(?:without|avoid) hurting my ?self',
    `${DO_NOT} ${WANT_TO} (?:live (?:in a (?:nursing |care )?home|alone)|wake up (?:early|at|so|tired))`,
    'go on (?:a|long|walks|trips|vacation)',
  ],
  'g',
);

/** Classifies typed text as a report of a medical event or of self-harm. An unclear case is urgent. */
export function detectUrgentMessage(text: string): Urgency | null {
  const searchText = normalizeText(text).replace(HARMLESS_PHRASE, '.');
  if (SELF_HARM.test(searchText)) return 'selfHarm';
  return SYMPTOM.test(searchText) ? 'medical' : null;
}
