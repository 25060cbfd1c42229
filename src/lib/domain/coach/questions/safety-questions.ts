import { DOCTOR_ACTION_KEY } from '@/lib/content/actions/action-definition';
import { getAction } from '@/lib/content/actions/action-library';
import type { SafetyLevel } from '@/lib/content/taxonomy';
import {
  answerWithExercise,
  CLEARANCE_SOURCE_KEY,
  createActionAnswer,
  describeSafetyEvents,
  describeSuggestion,
  DOCTOR_STEP_KEY,
} from '@/lib/domain/coach/action-advice';
import type {
  CoachAnswer,
  CoachContext,
  CoachQuestion,
  NextStepKey,
} from '@/lib/domain/coach/coach-types';
import { MEDICINE_PATTERN } from '@/lib/domain/coach/medicine-pattern';
import { joinParagraphs, type OptionalText } from '@/lib/domain/coach/message-text';
import { quoteInput } from '@/lib/domain/coach/result-text';
import { listPainfulJoints } from '@/lib/domain/coach/user-facts';
import { formatList } from '@/lib/domain/format';
import { findFallRisk } from '@/lib/domain/safety/fall-risk';
import { hasPersistentLowMood } from '@/lib/domain/safety/low-mood';

const SAFETY_LEVEL_TEXTS: Record<SafetyLevel, string> = {
  nonExercise:
    'I won’t suggest exercise until you have answered the four safety questions in the check-in.',
  seated: 'Going by your checks, I only suggest exercise that you do sitting or lying down.',
  standingWithSupport:
    'For now, I only suggest exercise that you do seated or with something to hold.',
  moderate: 'Going by your checks and answers, I suggest exercise up to a moderate effort.',
  vigorous: 'Going by your checks and answers, every level of exercise here is open to you.',
};

function createClearanceAnswer(
  nextStepKey: NextStepKey,
  ...paragraphs: OptionalText[][]
): CoachAnswer {
  return { text: joinParagraphs(...paragraphs), sourceKey: CLEARANCE_SOURCE_KEY, nextStepKey };
}

function answerExerciseSafety({ safety, eligibility }: CoachContext): CoachAnswer {
  const confirmationText =
    safety.needsDoctorConfirmation &&
    'After chest pain or fainting, checks and harder exercise stay closed until you have spoken to a doctor.';
  if (safety.isPaused) {
    return createClearanceAnswer(
      DOCTOR_STEP_KEY,
      [
        describeSafetyEvents(safety.activeEvents),
        'Your doctor is the best judge of when to start again.',
      ],
      ['When you end the pause on Home, we ease back in gently for 2 weeks.', confirmationText],
    );
  }
  const levelText = SAFETY_LEVEL_TEXTS[eligibility.maxSafetyLevel];
  if (confirmationText)
    return createClearanceAnswer(DOCTOR_STEP_KEY, [levelText], [confirmationText]);
  return createClearanceAnswer(
    safety.hasAnsweredQuestions ? 'limitations' : 'checkIn',
    [levelText],
    [
      'Only a doctor can say what is safe for you. See yours before starting new exercise, above all if you have heart disease, diabetes or kidney disease.',
    ],
  );
}

function answerPauseOptions(context: CoachContext): CoachAnswer {
  const weeklyAction = context.actions.find(({ actionKey }) => actionKey !== DOCTOR_ACTION_KEY);
  if (!context.safety.isPaused || !weeklyAction) return answerExerciseSafety(context);
  const action = getAction(weeklyAction.actionKey);
  return createActionAnswer(
    action,
    joinParagraphs(
      ['First, talk to your doctor. After that, there is plenty you can do without exercise.'],
      [describeSuggestion(action, context), action.benefit],
    ),
  );
}

function answerPain(context: CoachContext): CoachAnswer {
  if (context.safety.isPaused) {
    return createClearanceAnswer(
      'emergencySigns',
      [
        describeSafetyEvents(context.safety.activeEvents),
        'Tell your doctor about any pain before you exercise again.',
      ],
      ['If you may have hurt your head, neck, back or hip, get help right away.'],
    );
  }
  const joints = listPainfulJoints(context);
  return createClearanceAnswer(
    'limitations',
    [
      'Stop any move that hurts.',
      joints.length > 0
        ? `I already leave out moves that strain your ${formatList(joints)}. If another one bothers you, choose “Not for me” to swap it.`
        : 'If it is your knee, hip, back or shoulder, mark it with the link below and I’ll leave out moves that strain it.',
    ],
    [
      'I can’t tell what causes pain. If it is new, sharp or lasting, ask your doctor before you carry on.',
    ],
  );
}

function answerFalls(context: CoachContext): CoachAnswer {
  const { safety, evaluation } = context;
  const falls = safety.recentEvents.filter(({ trigger }) => trigger === 'fall');
  const facts = [
    falls.length > 0 ? describeSafetyEvents(falls) : quoteInput('balance4', context),
    findFallRisk(safety, evaluation.inputs) && 'That is worth telling your doctor.',
  ];
  if (safety.isPaused) {
    return {
      text: joinParagraphs(facts, [
        'While exercise is paused, your home is a good place to start. In trials, finding and fixing hazards at home led to about a quarter fewer falls.',
      ]),
      sourceKey: 'clemson_2023',
      nextStepKey: 'action:home-hazard-check',
    };
  }
  return answerWithExercise(context, {
    domain: 'balance',
    facts,
    finding: {
      text: 'In trials, older adults who practiced balance and everyday movements had about a quarter fewer falls.',
      sourceKey: 'sherrington_2019',
    },
  });
}

function answerDoctorVisit(context: CoachContext): CoachAnswer {
  const { safety, evaluation, records } = context;
  const events = safety.isPaused ? safety.activeEvents : safety.recentEvents;
  const joints = listPainfulJoints(context);
  return createClearanceAnswer(
    safety.isPaused ? DOCTOR_STEP_KEY : 'doctorSummary',
    [
      events.length > 0
        ? `${describeSafetyEvents(events)} Start with that, then ask:`
        : 'Bring your results and your list of medicines. You could ask:',
    ],
    [
      safety.isPaused
        ? '“When is it safe for me to be active again?”'
        : '“Is there any exercise I should avoid?”',
    ],
    [findFallRisk(safety, evaluation.inputs) && '“Can you check my risk of falling?”'],
    [joints.length > 0 && `“What would help my ${formatList(joints)} pain?”`],
    [hasPersistentLowMood(records.checkIns) && '“What support is there for low mood?”'],
    ['“Could any of my medicines make me unsteady?”'],
  );
}

export const SAFETY_TOPIC_QUESTIONS = {
  exerciseSafety: {
    text: ({ safety }) =>
      safety.isPaused ? 'When can I exercise again?' : 'Is it safe for me to exercise?',
    patterns: [
      /\b(safe|exercise again|surgery|diabet|blood pressure|osteoporosis|pacemaker|disease|condition)/,
      /\b(can|should) i (go |start |try )?(run|jog|swim|exercis)/,
    ],
    getAnswer: answerExerciseSafety,
  },
  pauseOptions: {
    text: 'What can I do during the pause?',
    patterns: [/\bpause/],
    isOffered: ({ safety }) => safety.isPaused,
    getAnswer: answerPauseOptions,
  },
  pain: {
    text: (context) => {
      const [joint] = listPainfulJoints(context);
      return `What can I do if ${joint ? `my ${joint}` : 'something'} hurts?`;
    },
    patterns: [
      /\b(hurt|pain(s|ful)?\b|ach(e|y|ing)|sore|arthritis|stiff|swollen)/,
      /\b(knees?|hips?|my back|shoulders?|joints?)\b/,
    ],
    getAnswer: answerPain,
  },
  falls: {
    text: 'How do I prevent falls?',
    patterns: [/\bfall(s|ing)?\b(?! (back )?(asleep|to sleep|behind))/],
    getAnswer: answerFalls,
  },
  doctorVisit: {
    text: 'What should I ask my doctor?',
    patterns: [/\b(doctor|gp\b|physician|appointment)/],
    getAnswer: answerDoctorVisit,
  },
  medicines: {
    text: 'Could my medicines affect my balance?',
    patterns: [MEDICINE_PATTERN, /\b(stop|start|keep|quit) taking|\bside effect/],
    getAnswer: (context) => ({
      text: joinParagraphs(
        [
          'Some medicines make falls more likely. I can’t advise on yours, but a doctor or pharmacist can go through them with you. Don’t stop or change any on your own.',
        ],
        context.evaluation.inputs.balance4
          ? [quoteInput('balance4', context), 'That is a useful result to bring along.']
          : [],
      ),
      sourceKey: 'seppala_2021',
      nextStepKey: 'action:medicine-review',
    }),
  },
  emergencySigns: {
    text: 'When should I get help right away?',
    patterns: [
      /\b(emergency|urgent|unwell|feel sick|right away|warning signs?|stroke|heart attack)/,
    ],
    getAnswer: () => ({
      text: 'Call for emergency help if one side of your body is suddenly weak, or you are suddenly confused or have trouble speaking or seeing.\n\nDo the same for chest pain that won’t go away, fainting during exercise, or a fall when you can’t get up.',
      sourceKey: 'cdc_stroke_signs',
      nextStepKey: 'emergencySigns',
    }),
  },
} satisfies Record<string, CoachQuestion>;
