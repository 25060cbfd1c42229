import { createWordPattern } from './message-text';

export const MEDICINE_PATTERN = createWordPattern([
  'medicines?|medications?|meds|drugs?|pills?|tablets?|capsules?|prescri\\w+|doses?|dosage|\\d*mg',
  'supplements?|vitamins?|melatonin|magnesium|calcium|creatine|glucosamine|fish oil|cbd',
  'aspirin|ibuprofen|advil|aleve|naproxen|tylenol|acetaminophen|paracetamol|pain ?(?:killer|reliever)s?',
  'insulin|metformin|warfarin|gabapentin|blood thinners?|beta blockers?|antidepressants?|steroids?',
  'anti inflammator\\w+|over the counter|\\w*statins?|\\w{3,}(?:pril|olol|sartan|dipine|azepam)',
]);
