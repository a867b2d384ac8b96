import {
  BACKUP_DAYS,
  CHANGE_GRACE_HOURS,
  DETACHMENT_LIMIT_HOURS,
  MAX_PATCH_FREE_DAYS,
} from '@domain/limits';
import { statusText } from './status';

export const GUIDE_TOPIC_IDS = [
  'lateChange',
  'lateFirstPatch',
  'detachment',
  'application',
  'changeDay',
  'pregnancyTest',
  'limitations',
] as const;

export type GuideTopicId = (typeof GUIDE_TOPIC_IDS)[number];

interface GuideTopic {
  title: string;
  summary: string;
  sections: { title: string; points: string[] }[];
}

const restartPoints = [
  'Put on a new patch now. It starts a new cycle, and today becomes your change day.',
  `Use backup, such as condoms, for ${BACKUP_DAYS} days.`,
  statusText.emergencyAdvice,
];

export const guideText = {
  title: 'Guide',
  rowDetail: 'What to do when something goes wrong',
  precedence:
    'Your own patch leaflet and your clinician come first. If they say something different, follow them.',
  urgentTitle: 'Get urgent care now',
  urgentMessage:
    'Rarely, the patch can cause a blood clot. Call your emergency number, and say that you use the patch, if you have:',
  urgentSymptoms: [
    'One swollen or painful leg',
    'Chest pain',
    'Sudden breathlessness',
    'A sudden, severe headache',
    'Loss of vision',
    'Trouble speaking',
    'Weakness on one side',
  ],
  sources:
    'Sources: the EU package leaflet for Evra, the makers’ instructions for Xulane and Twirla, the WHO Family Planning handbook (2022) and Planned Parenthood. Where they differ, this guide follows the stricter one. No clinician has reviewed it.',
};

export const guideTopics: Record<GuideTopicId, GuideTopic> = {
  lateChange: {
    title: 'A late change',
    summary: 'You left a patch on past your change day',
    sections: [
      {
        title: `Up to ${CHANGE_GRACE_HOURS} hours late`,
        points: [
          'Change your patch now.',
          'Keep your usual change day.',
          'You don’t need backup if you wore your patch correctly until then.',
        ],
      },
      { title: `More than ${CHANGE_GRACE_HOURS} hours late`, points: restartPoints },
      {
        title: 'Late taking off your third patch',
        points: [
          'Take it off when you remember.',
          'Start your next cycle on the usual day, even though your break is shorter.',
        ],
      },
    ],
  },
  lateFirstPatch: {
    title: 'A late first patch',
    summary: 'Your break went on too long',
    sections: [
      {
        title: 'Why it matters',
        points: [
          `A break must not last more than ${MAX_PATCH_FREE_DAYS} days. Unlike a weekly change, the first patch of a cycle has no grace period.`,
        ],
      },
      { title: 'If its day has passed', points: restartPoints },
    ],
  },
  detachment: {
    title: 'A patch that came off',
    summary: 'A partly lifted patch counts too',
    sections: [
      {
        title: `Off for less than ${DETACHMENT_LIMIT_HOURS} hours`,
        points: [
          'Put on a new patch now.',
          'Keep your usual change day.',
          'You don’t need backup, unless you were already using it.',
        ],
      },
      {
        title: `Off for ${DETACHMENT_LIMIT_HOURS} hours or more, or not sure`,
        points: restartPoints,
      },
      {
        title: 'If it is lifting',
        points: [
          'A patch only works while all of it sticks to your skin, so treat a partly lifted one as off.',
          'Don’t hold it on with tape or a bandage.',
        ],
      },
    ],
  },
  application: {
    title: 'Where and how to apply',
    summary: 'Dry skin, and a new spot each week',
    sections: [
      {
        title: 'Where',
        points: [
          'Your abdomen, buttock, upper back or upper outer arm. Twirla is not worn on the arm.',
          'Never on your breasts, on sore or broken skin, or where tight clothes rub.',
          'Choose a different spot from last week.',
        ],
      },
      {
        title: 'How',
        points: [
          'Take the old patch off first. Wear only one at a time.',
          'Use clean, dry skin with no cream, oil or powder on it.',
          'Without touching the sticky side, press it on with your palm for 10 seconds.',
          'Check its edges every day.',
        ],
      },
    ],
  },
  changeDay: {
    title: 'Moving your change day',
    summary: 'Shorten a break, never lengthen it',
    sections: [
      {
        title: 'With a patch-free week',
        points: [
          'Finish your three patch weeks and take the patch off as usual.',
          'During the break, put on your next patch on the weekday you prefer, and tap “Patch applied”.',
          `Never let the break last more than ${MAX_PATCH_FREE_DAYS} days. After a very short one, you may not bleed.`,
        ],
      },
      { title: 'Without a break', points: ['Ask your prescriber how to move your day.'] },
    ],
  },
  pregnancyTest: {
    title: 'When to take a pregnancy test',
    summary: 'After missed bleeds',
    sections: [
      {
        title: 'Take a test if',
        points: [
          'You miss two bleeds in a row in your patch-free weeks.',
          'You miss one bleed after a late, missed or loose patch.',
          'You have other signs of pregnancy.',
        ],
      },
      { title: 'If it is positive', points: ['Stop using the patch and talk to a clinician.'] },
    ],
  },
  limitations: {
    title: 'What the app can’t know',
    summary: 'Medicines, body weight and infections',
    sections: [
      {
        title: 'These can weaken the patch',
        points: [
          'Some medicines, such as some for epilepsy, tuberculosis or HIV. Ask a pharmacist about each one that you take.',
          'St John’s wort.',
          'A higher body weight. Your leaflet gives the limit for your brand.',
        ],
      },
      {
        title: 'Good to know',
        points: [
          'The patch does not protect against sexually transmitted infections. Condoms help with that.',
          '“Protected” means that your records fit the schedule. No method works every time.',
        ],
      },
    ],
  },
};
